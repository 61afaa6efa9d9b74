import {resolveAirport} from './resolveAirport';

it('finds an ident in any case', async () => {
  expect(await resolveAirport('--origin', ' kcps ')).toMatchObject({
    ident: 'KCPS',
  });
});

it.each([
  ['-33.9, 151.2, 21.4', 21],
  ['-33.9,151.2', null],
])('reads the coordinates %s', async (argument, elevationFt) => {
  expect(await resolveAirport('--origin', argument)).toMatchObject({
    lat: -33.9,
    lon: 151.2,
    elevationFt,
  });
});

it.each(['', 'NOWHERE', '91,0,0', '47,1,8,2', '47,8,high', ',8'])(
  'names the option when refusing %j',
  async argument => {
    await expect(resolveAirport('--origin', argument)).rejects.toThrow(
      '--origin',
    );
  },
);
