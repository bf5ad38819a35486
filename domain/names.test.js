import { compareByName, getNameKey, matchesSearch } from './names';

test.each(['CAFÉ', ' café ', 'cafe\u0301'])('"%s" has the name key of "café"', (name) => {
  expect(getNameKey(name)).toBe(getNameKey('café'));
});

test('an accent distinguishes name keys', () => {
  expect(getNameKey('cafe')).not.toBe(getNameKey('café'));
});

test.each([
  ['Café Launch', 'CAFE l', true],
  ['Cafe launch', 'café', true],
  ['Łódź', 'lodz', true],
  ['København', 'koben', true],
  ['ΚΟΣΜΟΣ', 'ΚΟΣ', true],
  ['50% off', '%', true],
  ['Spring sale', '%', false],
  ['Spring sale', 's_le', false],
])('searching "%s" for "%s" returns %p', (text, query, expected) => {
  expect(matchesSearch(text, query)).toBe(expected);
});

test('compareByName orders embedded numbers by value', () => {
  expect(compareByName({ name: 'Week 2' }, { name: 'Week 10' })).toBeLessThan(0);
});
