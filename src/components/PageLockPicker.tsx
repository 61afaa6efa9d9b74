import {useTranslation} from 'react-i18next';

import {flightPlanSchema, type PageLock} from '@/models/Flight';

import {Section} from './Section';
import {SegmentedControl} from './SegmentedControl';

interface Props {
  value: PageLock;
  onChange: (pageLock: PageLock) => void;
}

export function PageLockPicker({value, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <Section
      title={t('display.pageLock.title')}
      caption={t(`display.pageLock.caption.${value}`)}>
      <SegmentedControl
        label={t('display.pageLock.title')}
        options={flightPlanSchema.shape.pageLock.options}
        value={value}
        getOptionLabel={pageLock => t(`display.pageLock.option.${pageLock}`)}
        onChange={onChange}
      />
    </Section>
  );
}
