import {useTranslation} from 'react-i18next';

import {Readout, type ReadoutSize} from '@/components/display/Readout';
import {useLocalTime} from '@/hooks/useLocalTime';

interface Props {
  timeZone: string;
  size?: ReadoutSize;
  className?: string;
}

export function LocalTimeReadout({timeZone, ...props}: Props) {
  const {t} = useTranslation();
  const localTime = useLocalTime(timeZone);
  return (
    <Readout
      label={t('display.localTime')}
      quantity={{value: localTime, unit: ''}}
      {...props}
    />
  );
}
