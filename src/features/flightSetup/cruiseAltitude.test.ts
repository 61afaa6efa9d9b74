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
  'FL410',
  ' fl 410 ',
])('reads "%s" as 41,000 ft', text => {
  expect(parseCruiseAltitudeFt(text, 'ft')).toBe(41_000);
});

it('reads a bare number in the chosen unit', () => {
  expect(parseCruiseAltitudeFt('12.500', 'm')).toBe(41_010);
});

it('reads a flight level as feet when the unit is metres', () => {
  expect(parseCruiseAltitudeFt('FL410', 'm')).toBe(41_000);
});

it.each(['', 'high', '410', '41,00', '-5000', '61000', 'FL999', '4e4'])(
  'refuses "%s"',
  text => {
    expect(parseCruiseAltitudeFt(text, 'ft')).toBeNull();
  },
);

it('restores an altitude that is converted to metres and back', () => {
  const metresText = convertCruiseAltitudeText('3500', 'ft', 'm');
  expect(convertCruiseAltitudeText(metresText, 'm', 'ft')).toBe('3,500');
});

it('keeps unreadable text when the unit changes', () => {
  expect(convertCruiseAltitudeText('41,0', 'ft', 'm')).toBe('41,0');
});
