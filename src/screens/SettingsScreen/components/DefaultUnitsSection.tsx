import {useTranslation} from 'react-i18next';

import {Section} from '@/components/Section';
import {UnitsPicker} from '@/components/UnitsPicker';
import {useSettings} from '@/hooks/useSettings';

export function DefaultUnitsSection() {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  return (
    <Section
      title={t('settings.units.title')}
      caption={t('settings.units.caption')}>
      <UnitsPicker
        value={settings.units}
        onChange={units => updateSettings({units})}
      />
    </Section>
  );
}
