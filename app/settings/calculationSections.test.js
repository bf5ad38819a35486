import { CALCULATION_SECTIONS } from './calculationSections';

test('gives every term a label', () => {
  const terms = CALCULATION_SECTIONS.flatMap((section) => section.terms);

  expect(terms.filter((term) => !term.label)).toEqual([]);
});
