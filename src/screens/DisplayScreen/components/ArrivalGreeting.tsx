import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Headline} from '@/components/cabin/Headline';
import {DisplayText} from '@/components/display/DisplayText';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Airport} from '@/models/Airport';

/** Of the window's height. It leaves room for the summary below two lines of the city. */
const MAX_FONT_HEIGHT_FRACTION = 0.1;

interface Props {
  destination: Airport;
  width: number;
}

export function ArrivalGreeting({destination, width}: Props) {
  const {t} = useTranslation();
  const {height, isLarge} = useWindowLayout();
  const city = getDisplayCity(destination);

  return (
    <View
      accessible
      role="group"
      aria-label={t('display.arrived.title', {city})}>
      <DisplayText
        className={twJoin(
          'font-light text-display-highlight',
          isLarge ? 'text-3xl' : 'text-xl',
        )}>
        {t('display.arrived.welcomeTo')}
      </DisplayText>
      <Headline
        text={city}
        maxFontSize={Math.min(
          isLarge ? 88 : 44,
          height * MAX_FONT_HEIGHT_FRACTION,
        )}
        maxWidth={width}
        maxLineCount={2}
      />
      {destination.name !== city && (
        <DisplayText
          numberOfLines={1}
          className={twJoin(
            'text-display-caption',
            isLarge ? 'text-2xl' : 'text-base',
          )}>
          {destination.name}
        </DisplayText>
      )}
    </View>
  );
}
