import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';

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
            accessible
            className="border-t border-gray-100 py-2">
            <View className="flex-row items-center gap-3">
              <Text className="flex-1 font-medium">{source}</Text>
              <Badge label={licence} />
            </View>
            <Text className="text-xs text-gray-600">{usage}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
