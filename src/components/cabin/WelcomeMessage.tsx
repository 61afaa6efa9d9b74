import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {getRouteNames} from '@/features/airports/getDisplayCity';

import {DisplayText} from '../display/DisplayText';
import {Headline} from './Headline';
import {usePageLayout} from './usePageLayout';
import type {WelcomePlan} from './WelcomePlan';

const CHARACTERS_PER_LINE = 22;
const HEADLINE_FONT_SIZES = {landscape: 104, portrait: 82, compact: 56};

interface Props {
  welcomeText: string;
  plan: WelcomePlan;
  width: number;
  maxHeight: number;
}

export function WelcomeMessage({welcomeText, plan, width, maxHeight}: Props) {
  const {t} = useTranslation();
  const {isLandscape, isLarge} = usePageLayout();
  const [routeTextHeight, setRouteTextHeight] = useState(0);
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const maxLineCount = Math.max(
    2,
    Math.ceil(welcomeText.length / CHARACTERS_PER_LINE),
  );
  const destinationSize = isLarge ? 'text-3xl' : 'text-xl';
  const destinationName = getRouteNames(plan).destination;
  const airportNames = {
    origin: plan.origin.name,
    destination: plan.destination.name,
  };
  const routeText =
    destinationName === airportNames.destination
      ? t('cabin.welcome.origin', airportNames)
      : t('cabin.welcome.route', airportNames);

  return (
    <View style={{width}}>
      <Headline
        text={welcomeText || t('cabin.welcome.defaultText')}
        maxFontSize={HEADLINE_FONT_SIZES[isLarge ? orientation : 'compact']}
        maxHeight={maxHeight - routeTextHeight}
        maxWidth={width}
        maxLineCount={maxLineCount}
      />
      <View
        className={twJoin('gap-1.5', isLarge ? 'pt-6' : 'pt-3')}
        onLayout={event => setRouteTextHeight(event.nativeEvent.layout.height)}>
        <DisplayText className={twJoin('font-light', destinationSize)}>
          {t('cabin.welcome.flightTo')}{' '}
          <DisplayText
            className={twJoin(
              'font-medium text-display-highlight',
              destinationSize,
            )}>
            {destinationName}
          </DisplayText>
        </DisplayText>
        <DisplayText
          className={twJoin(
            'text-display-caption',
            isLarge ? 'text-xl' : 'text-sm',
          )}>
          {routeText}
        </DisplayText>
      </View>
    </View>
  );
}
