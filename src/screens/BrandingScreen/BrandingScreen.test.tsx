import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';

import {brandingAtom} from '@/atoms/branding';
import {createAppStore} from '@/atoms/services';

import {seedPastFlight} from '../../../test/factories/flights';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {listImagePaths} from '../../../test/listImagePaths';
import {enterText, pressButton, renderApp} from '../../../test/renderApp';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

let services;

beforeEach(async () => {
  services = createFakeServices({isTablet: true});
  services.fileStore.importImage = async (_sourceUri, targetPath) => {
    services.fileStore.files.set(targetPath, JPEG_BYTES);
  };
  seedInstalledRegion(services);
  seedPastFlight(services);
  await renderApp(services);
  await pressButton(/^Branding/);
});

function readStoredBranding() {
  return createAppStore(services).get(brandingAtom);
}

function getPreview() {
  return within(screen.getByLabelText('Preview of the welcome page'));
}

async function saveLogoAndReopen() {
  await pressButton('Choose logo');
  await pressButton('Save');
  await pressButton(/^Branding/);
  return readStoredBranding().logo;
}

describe('the preview', () => {
  it('shows the route of the last flight', () => {
    expect(getPreview().getByText('Your flight to Rome')).toBeOnTheScreen();
  });

  it('shows the text before it is saved', async () => {
    await enterText('Welcome text', 'Good morning');

    expect(getPreview().getByText('Good morning')).toBeOnTheScreen();
  });

  it('shows the logo before it is saved', async () => {
    await pressButton('Choose logo');

    expect(getPreview().getByLabelText('Operator’s logo')).toBeOnTheScreen();
  });
});

describe('the welcome text', () => {
  it('accepts 80 characters inside surrounding white space', async () => {
    await enterText('Welcome text', ` ${'n'.repeat(80)}\n`);
    await pressButton('Save');

    expect(readStoredBranding().welcomeText).toBe('n'.repeat(80));
  });

  it('refuses 81 characters', async () => {
    await enterText('Welcome text', 'n'.repeat(81));
    await pressButton('Save');

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
    expect(readStoredBranding().welcomeText).toBe('');
  });
});

describe('the logo', () => {
  it('leaves only the new file when it is replaced', async () => {
    const previousLogo = await saveLogoAndReopen();

    await pressButton('Replace logo');
    await pressButton('Save');

    const {path} = readStoredBranding().logo;
    expect(path).not.toBe(previousLogo.path);
    expect(listImagePaths(services)).toEqual([path]);
  });

  it('leaves no file when it is removed', async () => {
    await saveLogoAndReopen();

    await pressButton('Remove logo');
    await pressButton('Save');

    expect(listImagePaths(services)).toEqual([]);
  });

  it('survives a discarded removal', async () => {
    const logo = await saveLogoAndReopen();

    await pressButton('Remove logo');
    await pressButton('Back');
    await pressButton('Discard');

    expect(listImagePaths(services)).toEqual([logo.path]);
  });

  it('disables Save until it has been imported', async () => {
    services.imagePicker.pickImage.mockReturnValue(new Promise(() => {}));

    fireEvent.press(screen.getByRole('button', {name: 'Choose logo'}));

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('is refused when the file is not a readable image', async () => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementationOnce((_uri, _onSuccess, onFailure) =>
        onFailure(new Error('Unknown image format')),
      );

    await pressButton('Choose logo');

    expect(screen.getByText(/couldn’t be added/)).toBeOnTheScreen();
  });
});
