import {renderAsync, screen} from '@testing-library/react-native';

import {DEFAULT_SETTINGS} from '@/models/Settings';

import {ROME_CIAMPINO} from '../../../test/factories/airports';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {AppProviders} from '../AppProviders';
import {MetarField} from './MetarField';

async function renderField(value, destination = ROME_CIAMPINO) {
  jest.useFakeTimers({now: Date.parse('2027-06-01T10:00:00Z')});
  await renderAsync(
    <AppProviders services={createFakeServices()}>
      <MetarField
        value={value}
        onChange={jest.fn()}
        destination={destination}
        units={DEFAULT_SETTINGS.units}
      />
    </AppProviders>,
  );
}

describe('MetarField', () => {
  it('shows what it read', async () => {
    await renderField('lira 010950z vrb03kt cavok 24/14=');

    expect(
      screen.getByText('Clear: 24 °C\nVariable wind: 3 kt'),
    ).toBeOnTheScreen();
  });

  it('shows when the report expires', async () => {
    await renderField('LIRA 010950Z 23012KT CAVOK 24/14');

    expect(
      screen.getByText('Observed at 09:50, shown until 12:50 UTC.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Sunny', /doesn’t read as a METAR/],
    ['LIRA 010950Z 23012KT CAVOK', /no temperature or no wind/],
    ['LIRA 010650Z 23012KT CAVOK 24/14', /too old.* 1 June at 06:50 UTC/],
    [
      'LIRF 010950Z 23012KT CAVOK 24/14',
      /for LIRF, but the destination is LIRA/,
    ],
  ])('says why "%s" is unusable', async (text, expectedMessage) => {
    await renderField(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no error for blank text', async () => {
    await renderField(' \n');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('asks for a destination before it checks the text', async () => {
    await renderField('LIRA 010950Z 23012KT CAVOK 24/14', null);

    expect(screen.getByText(/^Choose the destination/)).toBeOnTheScreen();
  });
});
