import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {DisplayText} from '../display/DisplayText';
import {Headline} from './Headline';
import type {WelcomePlan} from './WelcomePlan';

const CHARACTERS_PER_LINE = 22;
/** In points. The headline takes a share of the height that `reservedHeight` leaves. */
const LARGE_HEADLINE = {landscape: 104, portrait: 82, reservedHeight: 380};
const COMPACT_HEADLINE = {landscape: 48, portrait: 48, reservedHeight: 280};
const HEADLINE_HEIGHT_RATIO = 0.5;

interface Props {
  welcomeText: string;
  plan: WelcomePlan;
  width: number;
}

export function WelcomeMessage({welcomeText, plan, width}: Props) {
  const {t} = useTranslation();
  const {height, isLandscape, isLarge} = useWindowLayout();
  const headline = isLarge ? LARGE_HEADLINE : COMPACT_HEADLINE;
  const maxLineCount = Math.max(
    2,
    Math.ceil(welcomeText.length / CHARACTERS_PER_LINE),
  );
  const maxFontSize = Math.min(
    isLandscape ? headline.landscape : headline.portrait,
    ((height - headline.reservedHeight) * HEADLINE_HEIGHT_RATIO) / maxLineCount,
  );
  const destinationSize = isLarge ? 'text-3xl' : 'text-xl';

  return (
    <View className={isLarge ? 'gap-6' : 'gap-3'} style={{width}}>
      <Headline
        text={welcomeText || t('cabin.welcome.defaultText')}
        maxFontSize={maxFontSize}
        maxWidth={width}
        maxLineCount={maxLineCount}
      />
      <View className="gap-1.5">
        <DisplayText
          numberOfLines={2}
          className={twJoin('font-light', destinationSize)}>
          {t('cabin.welcome.flightTo')}{' '}
          <DisplayText
            className={twJoin(
              'font-medium text-display-highlight',
              destinationSize,
            )}>
            {getRouteNames(plan).destination}
          </DisplayText>
        </DisplayText>
        <DisplayText
          numberOfLines={2}
          className={twJoin(
            'text-display-caption',
            isLarge ? 'text-xl' : 'text-sm',
          )}>
          {t('cabin.welcome.route', {
            origin: plan.origin.name,
            destination: plan.destination.name,
          })}
        </DisplayText>
      </View>
    </View>
  );
}
