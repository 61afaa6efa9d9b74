import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';

import {useDiagnostics} from '../useDiagnostics';

export function DiagnosticsSection() {
  const {t} = useTranslation();
  const {isEnabled, errorCount, setEnabled, shareLog} = useDiagnostics();
  return (
    <Section
      title={t('settings.diagnostics.title')}
      caption={t('settings.diagnostics.caption')}>
      <View>
        <SwitchRow
          icon={Activity}
          title={t('settings.diagnostics.switch')}
          value={isEnabled}
          onChange={setEnabled}
        />
        {isEnabled && errorCount === 0 && (
          <Notice tone="success" message={t('settings.diagnostics.empty')} />
        )}
        {errorCount > 0 && (
          <ListRow
            icon={Share}
            title={t('settings.diagnostics.share')}
            value={t('settings.diagnostics.errorCount', {count: errorCount})}
            onPress={shareLog}
          />
        )}
      </View>
    </Section>
  );
}
