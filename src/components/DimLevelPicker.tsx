import {useTranslation} from 'react-i18next';

import {useSettings} from '@/hooks/useSettings';

import {Section} from './Section';
import {SegmentedControl} from './SegmentedControl';

const DIM_LEVELS_PERCENT = [20, 40, 60, 80, 100];

export function DimLevelPicker() {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  return (
    <Section
      title={t('display.dimLevel.title')}
      caption={t('display.dimLevel.caption')}>
      <SegmentedControl
        label={t('display.dimLevel.title')}
        options={DIM_LEVELS_PERCENT}
        value={settings.dimLevelPercent}
        getOptionLabel={percent => t('display.dimLevel.option', {percent})}
        onChange={dimLevelPercent => updateSettings({dimLevelPercent})}
      />
    </Section>
  );
}
