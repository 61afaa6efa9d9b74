import ISO6391 from 'iso-639-1';

/** `en-GB` becomes `English (GB)`. Hermes has no `Intl.DisplayNames`. */
export function formatLanguage(languageTag: string): string {
  const [languageCode, ...subtags] = languageTag.split('-');
  const name = ISO6391.getName(languageCode) || languageCode;
  return subtags.length === 0 ? name : `${name} (${subtags.join(', ')})`;
}
