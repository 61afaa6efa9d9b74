/** The first letters of the first and last word, such as `FO` for `first officer`. */
export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => Array.from(word).slice(0, 1));
  return letters
    .filter((_letter, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
