import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {DisplayText} from '../display/DisplayText';
import {Headline} from './Headline';
import type {WelcomePlan} from './WelcomePlan';

const CHARACTERS_PER_LINE = 22;

interface Props {
  welcomeText: string;
  plan: WelcomePlan;
  width: number;
}

export function WelcomeMessage({welcomeText, plan, width}: Props) {
  const {t} = useTranslation();
  const {isLandscape, isLarge} = useWindowLayout();
  const largeFontSize = isLandscape ? 104 : 82;
  const destinationSize = isLarge ? 'text-3xl' : 'text-xl';

  return (
    <View className={isLarge ? 'gap-6' : 'gap-3'} style={{width}}>
      <Headline
        text={welcomeText || t('cabin.welcome.defaultText')}
        maxFontSize={isLarge ? largeFontSize : 48}
        maxWidth={width}
        maxLineCount={Math.max(
          2,
          Math.ceil(welcomeText.length / CHARACTERS_PER_LINE),
        )}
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
            {getDisplayCity(plan.destination)}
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
