import {renderApp} from '../renderApp';
import {createServicesWithStoredData} from '../storedData';

// Loading one of these modules fails the test, or the whole file when it is imported statically.
jest.mock('@/assets/airports/airports.json', () => mockLoadAsset('airports'));
// Jest maps every SVG to one module, so the app's mark would otherwise count as a poster.
jest.mock('@/components/AppMark', () => ({AppMark: () => null}));
jest.mock('@/assets/cities/rome.svg', () => mockLoadAsset('poster'));

const mockLoadAsset = jest.fn(() => ({}));

function createServicesWithoutFlight() {
  const services = createServicesWithStoredData();
  services.keyValueStore.remove('activeFlight');
  return services;
}

it.each([
  ['Home', createServicesWithoutFlight],
  ['Display Mode', createServicesWithStoredData],
])(
  'loads neither airport data nor a poster to open %s',
  async (_, createServices) => {
    await renderApp(createServices());
    expect(mockLoadAsset).not.toHaveBeenCalled();
  },
);

it('reads no trail of a past flight', async () => {
  const services = createServicesWithoutFlight();
  const getString = jest.spyOn(services.keyValueStore, 'getString');
  await renderApp(services);
  expect(getString).not.toHaveBeenCalledWith(expect.stringMatching(/^trail\//));
});
