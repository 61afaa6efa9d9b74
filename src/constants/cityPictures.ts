/** City names by picture id. An id is the name of a file in src/assets/cities/. */
export const CITY_PICTURE_NAMES = {
  new_york: 'New York',
  los_angeles: 'Los Angeles',
  san_francisco: 'San Francisco',
  las_vegas: 'Las Vegas',
  miami: 'Miami',
  chicago: 'Chicago',
  washington: 'Washington',
  aspen: 'Aspen',
  toronto: 'Toronto',
  rio_de_janeiro: 'Rio de Janeiro',
  london: 'London',
  paris: 'Paris',
  nice: 'Nice',
  geneva: 'Geneva',
  zurich: 'Zurich',
  milan: 'Milan',
  rome: 'Rome',
  berlin: 'Berlin',
  barcelona: 'Barcelona',
  dubai: 'Dubai',
  singapore: 'Singapore',
  hong_kong: 'Hong Kong',
  tokyo: 'Tokyo',
  sydney: 'Sydney',
} as const;

export type CityPictureId = keyof typeof CITY_PICTURE_NAMES;

export function isCityPictureId(id: string | null): id is CityPictureId {
  return id !== null && Object.hasOwn(CITY_PICTURE_NAMES, id);
}
