import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Columns} from '@/components/Columns';
import {LocationPermissionSheet} from '@/components/LocationPermissionSheet';
import {PageLockPicker} from '@/components/PageLockPicker';
import {Screen} from '@/components/Screen';
import {showToast} from '@/components/showToast';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {RouteProps} from '@/navigation/routeParams';

import {ActiveFlightNotice} from './components/ActiveFlightNotice';
import {AircraftSection} from './components/AircraftSection';
import {RoutePreview} from './components/RoutePreview';
import {RouteSection} from './components/RouteSection';
import {SpeakerTestRow} from './components/SpeakerTestRow';
import {UnitsSection} from './components/UnitsSection';
import {WelcomeSection} from './components/WelcomeSection';
import {useFlightSetupForm} from './useFlightSetupForm';
import {useStartFlight} from './useStartFlight';

export function FlightSetupScreen({route}: RouteProps<'FlightSetup'>) {
  const {t} = useTranslation();
  const {isLarge, isLandscape} = useWindowLayout();
  const isTabletPortrait = isLarge && !isLandscape;
  const form = useFlightSetupForm(route.params?.isReturnFlight ?? false);
  const [metarText, setMetarText] = useState('');
  const {startFlight, isWelcomeAvailable, permissionSheetProps} =
    useStartFlight();

  const submitForm = form.handleSubmit(
    plan => startFlight(plan, metarText),
    // The route can be scrolled out of view, and it has no input to focus.
    errors => {
      if (errors.origin || errors.destination) {
        showToast(t('flightSetup.route.invalid'));
      }
    },
  );

  return (
    <Screen
      title={t('flightSetup.title')}
      footer={
        <Button
          label={t('flightSetup.start')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <ActiveFlightNotice />
      {isTabletPortrait && <RoutePreview form={form} />}
      <Columns
        start={
          <>
            <RouteSection form={form} />
            {isLarge && isLandscape && <RoutePreview form={form} />}
            <AircraftSection form={form} />
            {isTabletPortrait && <SpeakerTestRow />}
          </>
        }
        end={
          <>
            <Controller
              control={form.control}
              name="pageLock"
              render={({field}) => (
                <PageLockPicker value={field.value} onChange={field.onChange} />
              )}
            />
            <UnitsSection form={form} />
            {isWelcomeAvailable && (
              <WelcomeSection
                form={form}
                metarText={metarText}
                onChangeMetarText={setMetarText}
              />
            )}
            {!isTabletPortrait && <SpeakerTestRow />}
          </>
        }
      />
      <LocationPermissionSheet {...permissionSheetProps} />
    </Screen>
  );
}
