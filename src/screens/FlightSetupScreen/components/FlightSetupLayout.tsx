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
  const hasSidePane = isLarge && isLandscape;
  const hasTopPreview = isLarge && !isLandscape;

  return (
    <Screen
      title={t('flightSetup.title')}
      footer={footer}
      sidePane={
        hasSidePane && (
          <>
            {route}
            {preview}
            {speakerTest}
          </>
        )
      }>
      {hasTopPreview && preview}
      <Columns
        isStacked={hasSidePane}
        start={
          <>
            {!hasSidePane && route}
            {aircraft}
            {hasTopPreview && speakerTest}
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
