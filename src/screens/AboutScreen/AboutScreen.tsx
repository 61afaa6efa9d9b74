import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {Columns} from '@/components/Columns';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {AppIdentityCard} from './components/AppIdentityCard';
import {CreditsSection} from './components/CreditsSection';

export function AboutScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('about.title')}>
      <AppIdentityCard />
      <Columns
        start={<CreditsSection group="data" />}
        end={
          <>
            <CreditsSection group="design" />
            <Notice
              tone="info"
              icon={ShieldCheck}
              message={t('about.privacy')}
            />
            <Notice
              tone="warning"
              title={t('help.disclaimer.title')}
              message={t('help.disclaimer.message')}
            />
            <ListRow
              icon={LifeBuoy}
              title={t('help.title')}
              caption={t('settings.helpCaption')}
              onPress={() => navigation.navigate('Help')}
            />
          </>
        }
      />
    </Screen>
  );
}
