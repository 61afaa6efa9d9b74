import {fireEvent, renderAsync, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {AppProviders} from './AppProviders';
import {BottomSheet} from './BottomSheet';
import {Text} from './Text';

it("calls onClose for Android's Back button", async () => {
  const onClose = jest.fn();
  await renderAsync(
    <AppProviders services={createFakeServices()}>
      <BottomSheet isVisible title="Title" onClose={onClose}>
        <Text>Content</Text>
      </BottomSheet>
    </AppProviders>,
  );

  fireEvent(screen.getByText('Content'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
