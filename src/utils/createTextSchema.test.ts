import {createTextSchema} from './createTextSchema';

const schema = createTextSchema(5);

describe('createTextSchema', () => {
  it('collapses white space before it applies the limit', () => {
    expect(schema.parse(' ab \r\n cd ')).toBe('ab cd');
  });

  it('counts a decomposed accent as one character', () => {
    expect(schema.parse('e\u0301cole')).toBe('\u00e9cole');
  });

  it('names the limit in its error', () => {
    expect(() => schema.parse('abcdef')).toThrow('Use 5 characters or fewer.');
  });
});
