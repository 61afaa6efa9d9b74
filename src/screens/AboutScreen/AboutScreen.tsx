import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {Columns} from '@/components/Columns';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';

import {AppIdentityCard} from './components/AppIdentityCard';
import {CreditsSection} from './components/CreditsSection';

export function AboutScreen() {
  const {t} = useTranslation();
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
          </>
        }
      />
    </Screen>
  );
}
