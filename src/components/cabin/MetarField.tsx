import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MINUTE_MS} from '@/constants/time';
import {describeMetarError} from '@/features/weather/describeMetarError';
import {readMetar} from '@/features/weather/readMetar';
import {useCurrentTimeMs} from '@/hooks/useCurrentTimeMs';
import type {Airport} from '@/models/Airport';
import type {Units} from '@/models/Units';

import {TextField} from '../TextField';
import {MetarNotice} from './MetarNotice';

interface Props {
  value: string;
  onChange: (text: string) => void;
  destination: Airport | null;
  units: Units;
}

export function MetarField({value, onChange, destination, units}: Props) {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs(MINUTE_MS);
  const hasText = value.trim() !== '';
  const result =
    hasText && destination ? readMetar(value, destination, nowMs) : null;
  const caption = hasText
    ? t('weather.metar.needsDestination')
    : t('weather.metar.caption');

  return (
    <View className="gap-3">
      <TextField
        label={t('weather.metar.label')}
        placeholder={t('weather.metar.placeholder')}
        value={value}
        onChangeText={onChange}
        caption={result ? undefined : caption}
        error={
          result && destination
            ? describeMetarError(result, destination)
            : undefined
        }
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
      />
      {result?.status === 'valid' && (
        <MetarNotice report={result.report} units={units} />
      )}
    </View>
  );
}
