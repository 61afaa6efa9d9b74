import {AppErrorBoundary} from '@/components/AppErrorBoundary';
import {AppProviders} from '@/components/AppProviders';
import {RootNavigator} from '@/navigation/RootNavigator';
import type {Services} from '@/services/Services';

export function App({services}: {services: Services}) {
  return (
    <AppProviders services={services}>
      <AppErrorBoundary>
        <RootNavigator />
      </AppErrorBoundary>
    </AppProviders>
  );
}
