import {
  convertCruiseAltitudeText,
  parseCruiseAltitudeFt,
} from './cruiseAltitude';

it.each([
  '41000',
  '41,000',
  '41.000',
  '41 000',
  '41’000',
  '41,000 ft',
  "41,000'",
  '41k',
  '410',
  'F410',
  'FL410',
  ' fl 410 ',
])('reads "%s" as 41,000 ft', text => {
  expect(parseCruiseAltitudeFt(text, 'ft', 'jet')).toBe(41_000);
});

it('reads three digits as feet for a helicopter', () => {
  expect(parseCruiseAltitudeFt('500', 'ft', 'heli')).toBe(500);
});

it('reads the altitude form of a flight plan', () => {
  expect(parseCruiseAltitudeFt('A045', 'ft', 'single')).toBe(4500);
});

it('reads a bare number in the chosen unit', () => {
  expect(parseCruiseAltitudeFt('12.500', 'm', 'jet')).toBe(41_010);
});

it('reads a flight level as feet when the unit is metres', () => {
  expect(parseCruiseAltitudeFt('FL410', 'm', 'jet')).toBe(41_000);
});

it.each(['', 'high', '999', '41,00', '-5000', '61000', 'FL999', '4e4'])(
  'refuses "%s"',
  text => {
    expect(parseCruiseAltitudeFt(text, 'ft', 'jet')).toBeNull();
  },
);

it('restores an altitude that is converted to metres and back', () => {
  const metresText = convertCruiseAltitudeText('3500', 'ft', 'm', 'jet');
  expect(convertCruiseAltitudeText(metresText, 'm', 'ft', 'jet')).toBe('3,500');
});

it('keeps unreadable text when the unit changes', () => {
  expect(convertCruiseAltitudeText('41,0', 'ft', 'm', 'jet')).toBe('41,0');
});
