import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from '../renderApp';

it('a fresh install offers Download a map, with only Airports and Settings beside it', async () => {
  await renderApp();
  const [mainAction, ...links] = screen.getAllByRole('button');
  expect(mainAction).toHaveTextContent('Download a map');
  expect(links.map(link => link.props.accessibilityLabel)).toEqual([
    'Airports',
    'Settings',
  ]);
});

it('a fresh install lists built-in airports only', async () => {
  await renderApp();
  await pressButton('Airports');
  expect(await screen.findByText('Major airports')).toBeOnTheScreen();
  expect(screen.queryByText('Your airfields')).toBeNull();
});
