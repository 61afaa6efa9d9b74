import {useState} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {twJoin} from 'tailwind-merge';

import type {Branding} from '@/models/Branding';

import {DestinationPanel} from './DestinationPanel';
import {OperatorLogo} from './OperatorLogo';
import {usePageLayout} from './usePageLayout';
import {WelcomeMap} from './WelcomeMap';
import {WelcomeMessage} from './WelcomeMessage';
import type {WelcomePlan} from './WelcomePlan';

const LANDSCAPE_TEXT_WIDTH_RATIO = 0.48;
const PORTRAIT_TEXT_HEIGHT_RATIO = 0.25;

interface Props {
  plan: WelcomePlan;
  branding: Branding;
}

/** The text is left of the route in landscape, and above it in portrait. */
export function WelcomeLayout({plan, branding}: Props) {
  const {height, contentWidth, padding, isLandscape, isLarge, onLayout} =
    usePageLayout();
  const [freeArea, setFreeArea] = useState<LayoutRectangle | null>(null);
  const [landscapeTextHeight, setLandscapeTextHeight] = useState(height);
  const textLimits = isLandscape
    ? {
        width: contentWidth * LANDSCAPE_TEXT_WIDTH_RATIO,
        maxHeight: landscapeTextHeight,
      }
    : {width: contentWidth, maxHeight: height * PORTRAIT_TEXT_HEIGHT_RATIO};

  return (
    <View
      className="flex-1 overflow-hidden bg-display-background"
      style={padding}
      onLayout={onLayout}>
      {freeArea && (
        <WelcomeMap
          plan={plan}
          height={height}
          freeInsets={{
            top: padding.paddingTop + freeArea.y,
            right: padding.paddingRight,
            bottom: height - padding.paddingTop - freeArea.y - freeArea.height,
            left: padding.paddingLeft + freeArea.x,
          }}
        />
      )}
      <View className={twJoin('flex-1', isLandscape && 'flex-row')}>
        <View className="items-start">
          <OperatorLogo logo={branding.logo} />
          <View
            className={twJoin(
              isLandscape && 'flex-1 justify-center',
              isLarge && !isLandscape ? 'mb-5 mt-12' : 'my-5',
            )}
            onLayout={event =>
              setLandscapeTextHeight(event.nativeEvent.layout.height)
            }>
            <WelcomeMessage
              welcomeText={branding.welcomeText}
              plan={plan}
              {...textLimits}
            />
          </View>
        </View>
        <View
          className="flex-1"
          onLayout={event => setFreeArea(event.nativeEvent.layout)}
        />
      </View>
      <DestinationPanel plan={plan} />
    </View>
  );
}
