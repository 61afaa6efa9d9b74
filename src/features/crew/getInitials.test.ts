import {getInitials} from './getInitials';

describe('getInitials', () => {
  it.each([
    ['captain', 'C'],
    ['  senior first  officer ', 'SO'],
    ['e\u0301quipe cabine', 'ÉC'],
    ['𠮷田', '𠮷'],
    ['', ''],
  ])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
