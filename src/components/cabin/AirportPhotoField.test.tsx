import {renderAsync, screen} from '@testing-library/react-native';

import {ROME_CIAMPINO} from '../../../test/factories/airports';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {listImagePaths} from '../../../test/listImagePaths';
import {pressButton} from '../../../test/renderApp';
import {AppProviders} from '../AppProviders';
import {AirportPhotoField} from './AirportPhotoField';

async function renderField({isTablet = true} = {}) {
  const services = createFakeServices({isTablet});
  await renderAsync(
    <AppProviders services={services}>
      <AirportPhotoField airport={ROME_CIAMPINO} />
    </AppProviders>,
  );
  return services;
}

async function addAndRemovePhoto() {
  await pressButton('Choose photo');
  await pressButton('Remove photo');
  await pressButton('Remove');
}

describe('AirportPhotoField', () => {
  it('renders nothing on a phone', async () => {
    await renderField({isTablet: false});

    expect(screen.queryByText('Arrival picture')).toBeNull();
  });

  it('shows the only remaining file after a replacement', async () => {
    const services = await renderField();

    await pressButton('Choose photo');
    await pressButton('Replace photo');

    expect(
      listImagePaths(services).map(services.fileStore.getImageUri),
    ).toEqual([screen.getByLabelText('Photo of Rome').props.source.uri]);
  });

  it('returns to the poster when the photo is removed', async () => {
    await renderField();

    await addAndRemovePhoto();

    expect(await screen.findByLabelText('Poster of Rome')).toBeOnTheScreen();
  });

  it('deletes the file of a removed photo', async () => {
    const services = await renderField();

    await addAndRemovePhoto();

    expect(listImagePaths(services)).toEqual([]);
  });

  it('keeps only the previous file when a replacement fails', async () => {
    const services = await renderField();
    await pressButton('Choose photo');
    const previousPaths = listImagePaths(services);
    jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
      throw new Error('The store is full');
    });

    await pressButton('Replace photo');

    expect(listImagePaths(services)).toEqual(previousPaths);
  });
});
