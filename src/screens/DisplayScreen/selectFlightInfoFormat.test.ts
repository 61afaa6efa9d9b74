import {selectFlightInfoFormat} from './selectFlightInfoFormat';

it('uses the largest cards on a full tablet page', () => {
  const format = selectFlightInfoFormat({width: 1280, height: 776}, true);
  expect(format.card).toBe('extraLarge');
});

it('uses smaller cards when a banner shortens the page', () => {
  const format = selectFlightInfoFormat({width: 1280, height: 700}, true);
  expect(format.card).toBe('large');
});
