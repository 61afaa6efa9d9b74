import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Headline} from '@/components/cabin/Headline';
import {DisplayText} from '@/components/display/DisplayText';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Airport} from '@/models/Airport';

/** Of the window's height. It leaves room for the summary below. */
const MAX_HEADLINE_HEIGHT_FRACTION = 0.2;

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
        maxFontSize={isLarge ? 96 : 48}
        maxWidth={width}
        maxHeight={height * MAX_HEADLINE_HEIGHT_FRACTION}
        maxLineCount={3}
      />
      {destination.name !== city && (
        <DisplayText
          className={twJoin(
            'mt-1 text-display-caption',
            isLarge ? 'text-2xl' : 'text-base',
          )}>
          {destination.name}
        </DisplayText>
      )}
    </View>
  );
}
