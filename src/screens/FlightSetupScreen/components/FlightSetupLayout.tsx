import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Columns} from '@/components/Columns';
import {Screen} from '@/components/Screen';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type Props = Record<
  | 'route'
  | 'preview'
  | 'aircraft'
  | 'displayOptions'
  | 'speakerTest'
  | 'footer',
  ReactNode
>;

/** Only a tablet has room for the preview: beside the options in landscape, else above them. */
export function FlightSetupLayout({
  route,
  preview,
  aircraft,
  displayOptions,
  speakerTest,
  footer,
}: Props) {
  const {t} = useTranslation();
  const {isLarge, isLandscape} = useWindowLayout();
  const screenProps = {title: t('flightSetup.title'), footer};

  if (isLarge && isLandscape) {
    return (
      <Screen
        {...screenProps}
        sidePane={
          <>
            {route}
            {preview}
            {speakerTest}
          </>
        }>
        {aircraft}
        {displayOptions}
      </Screen>
    );
  }
  return (
    <Screen {...screenProps}>
      {isLarge && preview}
      <Columns
        start={
          <>
            {route}
            {aircraft}
            {isLarge && speakerTest}
          </>
        }
        end={
          <>
            {displayOptions}
            {!isLarge && speakerTest}
          </>
        }
      />
    </Screen>
  );
}
