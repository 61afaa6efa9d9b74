import {cleanCity, shortenName} from './airportNames';

it.each([
  ['Dubai(Jebel Ali)', 'Dubai'],
  ['Farnborough, Hampshire', 'Farnborough'],
  ['Cahokia/St Louis', 'Cahokia'],
  [null, ''],
])('cleans the city %j to %j', (city, expectedCity) => {
  expect(cleanCity(city)).toBe(expectedCity);
});

it.each([
  ['Cork International Airport', 'Cork'],
  ['Aspen-Pitkin County Airport (Sardy Field)', 'Aspen-Pitkin County'],
  ['Akron Airport/Jesson Field', 'Akron'],
  ['Florence Airport, Peretola', 'Florence Peretola'],
  ['Leipzig/Halle Airport', 'Leipzig/Halle'],
  [
    'London (Victoria Hospital) Heliport',
    'London (Victoria Hospital) Heliport',
  ],
])('shortens the name %j to %j', (officialName, expectedName) => {
  expect(shortenName(officialName)).toBe(expectedName);
});
