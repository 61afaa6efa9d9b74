import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {LocationPermissionSheet} from '@/components/LocationPermissionSheet';
import {PageLockPicker} from '@/components/PageLockPicker';
import {showToast} from '@/components/showToast';
import type {RouteEndpoint} from '@/features/flightSetup/flightSetupForm';
import {useSpeech} from '@/hooks/useSpeech';
import type {RouteProps} from '@/navigation/routeParams';

import {AircraftSection} from './components/AircraftSection';
import {AirportPickerSheet} from './components/AirportPickerSheet';
import {FlightSetupLayout} from './components/FlightSetupLayout';
import {RouteFields} from './components/RouteFields';
import {RoutePreview} from './components/RoutePreview';
import {SpeakerTestRow} from './components/SpeakerTestRow';
import {UnitsSection} from './components/UnitsSection';
import {WelcomeSection} from './components/WelcomeSection';
import {useFlightSetupForm} from './useFlightSetupForm';
import {useStartFlight} from './useStartFlight';

export function FlightSetupScreen({route}: RouteProps<'FlightSetup'>) {
  const {t} = useTranslation();
  const form = useFlightSetupForm(route.params?.isReturnFlight ?? false);
  const [openEndpoint, setOpenEndpoint] = useState<RouteEndpoint | null>(null);
  const [metarText, setMetarText] = useState('');
  const {startFlight, isWelcomeAvailable, permissionSheetProps} =
    useStartFlight();
  // Rotating a tablet remounts `SpeakerTestRow`, so the screen owns the speech.
  const speech = useSpeech();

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
    <>
      <FlightSetupLayout
        route={<RouteFields form={form} onPressEndpoint={setOpenEndpoint} />}
        preview={<RoutePreview form={form} />}
        aircraft={<AircraftSection form={form} />}
        displayOptions={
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
          </>
        }
        speakerTest={<SpeakerTestRow speech={speech} />}
        footer={
          <Button
            label={t('flightSetup.start')}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
        }
      />
      {openEndpoint && (
        <AirportPickerSheet
          title={t(`flightSetup.route.${openEndpoint}.choose`)}
          onSelect={airport => form.setEndpoint(openEndpoint, airport)}
          onClose={() => setOpenEndpoint(null)}
        />
      )}
      <LocationPermissionSheet {...permissionSheetProps} />
    </>
  );
}
