import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useServices} from '@/services/ServicesContext';

export function SupportSection() {
  const {t} = useTranslation();
  const {device} = useServices();
  const navigation = useAppNavigation();
  return (
    <Section title={t('settings.support')}>
      <View>
        <ListRow
          icon={LifeBuoy}
          title={t('help.title')}
          caption={t('settings.helpCaption')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon={Info}
          title={t('about.title')}
          caption={t('about.version', {version: device.appVersion})}
          onPress={() => navigation.navigate('About')}
        />
      </View>
    </Section>
  );
}
