import DoorOpen from 'lucide-react-native/icons/door-open';
import Image from 'lucide-react-native/icons/image';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';
import {useSettings} from '@/hooks/useSettings';

const PAGE_SWITCHES = [
  {field: 'welcomeEnabled', icon: DoorOpen},
  {field: 'crewPageEnabled', icon: Users},
  {field: 'cityPictureEnabled', icon: Image},
] as const;

export function TabletPagesSection() {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  return (
    <Section title={t('settings.tablet.title')}>
      <View>
        {PAGE_SWITCHES.map(({field, icon}) => (
          <SwitchRow
            key={field}
            icon={icon}
            title={t(`settings.tablet.${field}.title`)}
            caption={t(`settings.tablet.${field}.caption`)}
            value={settings[field]}
            onChange={isEnabled => updateSettings({[field]: isEnabled})}
          />
        ))}
      </View>
    </Section>
  );
}
