import {screen} from '@testing-library/react-native';
import {useEffect, useImperativeHandle} from 'react';

import {crewMembersAtom} from '@/atoms/crew';
import {createAppStore} from '@/atoms/services';

import {seedCrew} from '../../../test/factories/crew';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {listImagePaths} from '../../../test/listImagePaths';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

let services;
let captain;

beforeEach(async () => {
  services = createFakeServices({isTablet: true});
  seedInstalledRegion(services);
  [captain] = await seedCrew(services, 1);
  await renderApp(services);
  await pressButton(/^Crew/);
});

function readStoredCrew() {
  return createAppStore(services).get(crewMembersAtom);
}

function UnavailableCameraView({onUnavailable}) {
  useEffect(onUnavailable, [onUnavailable]);
  return null;
}

function FailingCameraView({ref}) {
  useImperativeHandle(ref, () => ({
    capturePhoto: () => Promise.reject(new Error('The capture failed')),
  }));
  return null;
}

describe('adding a member', () => {
  beforeEach(() => pressButton('Add crew member'));

  it('appends the member in the next vacant position', async () => {
    await enterText('Name', 'New Member');
    await pressButton('Save');

    expect(readStoredCrew()).toMatchObject([
      captain,
      {name: 'New Member', position: 'First Officer', isOnFlight: true},
    ]);
  });

  it('stores the text of another position', async () => {
    await enterText('Name', 'New Member');
    await pressControl('radio', 'Other');
    await enterText('Position title', 'Flight Engineer');
    await pressButton('Save');

    expect(readStoredCrew()[1].position).toBe('Flight Engineer');
  });

  it('previews the card before it is saved', async () => {
    await enterText('Name', 'New Member');

    expect(screen.getByText('New Member')).toBeOnTheScreen();
  });

  it('names each empty field', async () => {
    await enterText('Name', '  ');
    await pressControl('radio', 'Other');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a position.')).toBeOnTheScreen();
  });

  it('refuses a name over 40 characters', async () => {
    await enterText('Name', 'n'.repeat(41));
    await pressButton('Save');

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('editing a member', () => {
  beforeEach(() => pressButton(/^Edit Member 1/));

  it('keeps the photo when only the name changes', async () => {
    await enterText('Name', 'Renamed Member');
    await pressButton('Save');

    expect(readStoredCrew()).toEqual([{...captain, name: 'Renamed Member'}]);
    expect(listImagePaths(services)).toEqual([captain.photoPath]);
  });

  it('removes the file of a replaced photo', async () => {
    await pressButton('Choose photo');
    await pressButton('Save');

    const [{photoPath}] = readStoredCrew();
    expect(photoPath).not.toBe(captain.photoPath);
    expect(listImagePaths(services)).toEqual([photoPath]);
  });

  it('removes the file of a removed photo', async () => {
    await pressButton('Remove photo');
    await pressButton('Save');

    expect(listImagePaths(services)).toEqual([]);
  });

  it('keeps only the stored photo when a new one is discarded', async () => {
    await pressButton('Choose photo');
    await pressButton('Back');
    await pressButton('Discard');

    expect(listImagePaths(services)).toEqual([captain.photoPath]);
  });

  it('keeps the photo when the library is cancelled', async () => {
    services.imagePicker.pickImage.mockResolvedValue(null);

    await pressButton('Choose photo');
    await pressButton('Save');

    expect(readStoredCrew()).toEqual([captain]);
  });

  it('disables Save until a chosen photo has been imported', async () => {
    services.imagePicker.pickImage.mockReturnValue(new Promise(() => {}));

    await pressButton('Choose photo');

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('keeps the input after a failed save', async () => {
    jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
      throw new Error('The store is full');
    });

    await enterText('Name', 'Renamed Member');
    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed Member');
  });

  it('deletes the record and its photo after confirmation', async () => {
    await pressButton('Delete crew member');
    await pressButton('Delete');

    expect(readStoredCrew()).toEqual([]);
    expect(listImagePaths(services)).toEqual([]);
  });
});

describe('the camera', () => {
  beforeEach(() => pressButton(/^Edit Member 1/));

  it('supplies the stored photo', async () => {
    await pressButton('Take photo');
    await pressButton('Capture photo');
    await pressButton('Use photo');
    await pressButton('Save');

    const file = services.fileStore.files.get(readStoredCrew()[0].photoPath);
    expect(new TextDecoder().decode(file)).toBe('file:///cache/captured.jpg');
  });

  it('reports a failed capture', async () => {
    services.CameraView = FailingCameraView;

    await pressButton('Take photo');
    await pressButton('Capture photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^No photo/);
  });

  it('opens when a denied permission is granted on request', async () => {
    services.permissions.requestCamera.mockResolvedValueOnce('denied');

    await pressButton('Take photo');
    await pressButton('Allow camera');

    expect(screen.getByLabelText('Capture photo')).toBeOnTheScreen();
  });

  it('links to the system settings when it is blocked', async () => {
    services.permissions.requestCamera.mockResolvedValue('blocked');

    await pressButton('Take photo');
    await pressButton('Open Settings');

    expect(services.permissions.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a device without one', async () => {
    services.CameraView = UnavailableCameraView;

    await pressButton('Take photo');

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });
});
