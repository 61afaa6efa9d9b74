import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';

import {logErrorAtom} from '@/atoms/diagnostics';
import {displayPageAtom, upcomingPageAtom} from '@/atoms/flightDisplay';
import type {DisplayPage} from '@/features/flight/selectPage';
import type {Flight} from '@/models/Flight';
import {useServices} from '@/services/ServicesContext';

import {FlightInfoPage} from './FlightInfoPage';
import {PageContent} from './PageContent';
import {FADE_DURATION_MS, PageLayer} from './PageLayer';

const PAGES: DisplayPage[] = [
  'welcome',
  'far',
  'close',
  'info',
  'crew',
  'picture',
  'arrived',
];

export function PageStack({flight}: {flight: Flight}) {
  const {clock} = useServices();
  const currentPage = useAtomValue(displayPageAtom);
  const upcomingPage = useAtomValue(upcomingPageAtom);
  const logError = useSetAtom(logErrorAtom);
  // Lags behind `currentPage`, and stays on screen until the current page has faded in over it.
  const [previousPage, setPreviousPage] = useState(currentPage);

  useEffect(
    () =>
      clock.startTimeout(() => setPreviousPage(currentPage), FADE_DURATION_MS),
    [clock, currentPage],
  );

  return (
    <View className="flex-1 overflow-hidden">
      {PAGES.map(page => {
        const isVisible = page === currentPage || page === previousPage;
        // A hidden map stays mounted, so that it keeps its drawn tiles.
        const isMounted = isVisible || page === 'far' || page === 'close';
        return (
          isMounted && (
            <PageLayer
              key={page}
              page={page}
              isVisible={isVisible}
              isCurrent={page === currentPage}>
              <ErrorBoundary
                resetKeys={[isVisible]}
                onError={error => logError(`display.${page}.render`, error)}
                fallback={
                  isVisible ? <FlightInfoPage flight={flight} /> : null
                }>
                <PageContent
                  page={page}
                  flight={flight}
                  isActive={isVisible || page === upcomingPage}
                />
              </ErrorBoundary>
            </PageLayer>
          )
        );
      })}
    </View>
  );
}
