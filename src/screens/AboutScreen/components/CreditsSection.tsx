import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {RowLabel} from '@/components/RowLabel';
import {Section} from '@/components/Section';

export function CreditsSection({group}: {group: 'data' | 'design'}) {
  const {t} = useTranslation();
  const credits = t(`about.${group}.credits`, {returnObjects: true});
  return (
    <Section
      title={t(`about.${group}.title`)}
      caption={t(`about.${group}.caption`)}>
      <View>
        {credits.map(({source, usage, licence}) => (
          <View
            key={source}
            className="flex-row items-center gap-3 border-t border-gray-100">
            <RowLabel title={source} caption={usage} />
            <Badge label={licence} />
          </View>
        ))}
      </View>
    </Section>
  );
}
