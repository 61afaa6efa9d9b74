import {useTranslation} from 'react-i18next';

import {Columns} from '@/components/Columns';
import {DimLevelPicker} from '@/components/DimLevelPicker';
import {PinSettingsRows} from '@/components/pin/PinSettingsRows';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {useServices} from '@/services/ServicesContext';

import {DefaultUnitsSection} from './components/DefaultUnitsSection';
import {DiagnosticsSection} from './components/DiagnosticsSection';
import {SupportSection} from './components/SupportSection';
import {TabletPagesSection} from './components/TabletPagesSection';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {device} = useServices();
  return (
    <Screen title={t('settings.title')}>
      {device.isTablet && <TabletPagesSection />}
      <Columns
        start={
          <>
            <DefaultUnitsSection />
            <Section title={t('settings.pin')}>
              <PinSettingsRows />
            </Section>
            <DimLevelPicker />
          </>
        }
        end={
          <>
            <DiagnosticsSection />
            <SupportSection />
          </>
        }
      />
    </Screen>
  );
}
