import {useAtomValue, type ExtractAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';

import {flightValuesAtom, isFixStaleAtom} from '@/atoms/flightDisplay';
import {Readout, type ReadoutSize} from '@/components/display/Readout';

interface Props {
  name: keyof ExtractAtomValue<typeof flightValuesAtom>;
  /** Replaces the value's standard caption. */
  label?: string;
  size?: ReadoutSize;
  icon?: LucideIcon;
  className?: string;
}

/** Subscribes to the fixes itself, so that the page around it does not re-render per fix. */
export function LiveReadout({name, label, ...props}: Props) {
  const {t} = useTranslation();
  const values = useAtomValue(flightValuesAtom);
  const isStale = useAtomValue(isFixStaleAtom);
  return (
    <Readout
      label={label ?? t(`display.value.${name}`)}
      quantity={values[name]}
      isStale={isStale}
      {...props}
    />
  );
}
