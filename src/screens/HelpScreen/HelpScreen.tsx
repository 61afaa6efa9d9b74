import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import KeyRound from 'lucide-react-native/icons/key-round';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import Plane from 'lucide-react-native/icons/plane';
import Pointer from 'lucide-react-native/icons/pointer';
import Satellite from 'lucide-react-native/icons/satellite';
import Tablet from 'lucide-react-native/icons/tablet';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {Columns} from '@/components/Columns';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';

import {CityRequestForm} from './components/CityRequestForm';
import {HelpTopic} from './components/HelpTopic';

export function HelpScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('help.title')}>
      <Notice
        tone="warning"
        title={t('help.disclaimer.title')}
        message={t('help.disclaimer.message')}
      />
      <Columns
        start={
          <Section title={t('help.section.gps')}>
            <HelpTopic topic="location" icon={LocateFixed} />
            <HelpTopic topic="window" icon={Satellite} />
            <HelpTopic topic="flightMode" icon={Plane} />
            <HelpTopic topic="tablets" icon={Tablet} />
            <HelpTopic topic="battery" icon={BatteryMedium} />
          </Section>
        }
        end={
          <>
            <Section title={t('help.section.display')}>
              <HelpTopic topic="operatorMenu" icon={Pointer} />
              <HelpTopic topic="forgottenPin" icon={KeyRound} />
              {Platform.OS === 'android' ? (
                <HelpTopic topic="screenPinning" icon={Pin} />
              ) : (
                <HelpTopic topic="guidedAccess" icon={Lock} />
              )}
            </Section>
            <CityRequestForm />
          </>
        }
      />
    </Screen>
  );
}
