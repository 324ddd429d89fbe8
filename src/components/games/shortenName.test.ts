import { shortenName } from './shortenName';

it.each([
  ['Alexandra Johnson', 'Alexandra Johnson'],
  ['Alexandra Johnson-Whitfield', 'Alexandra J'],
  ['Wolfeschlegelsteinhausenbergerdorff Sr.', 'Wolfeschlege…'],
])('shortens "%s" to "%s"', (name, expectedName) => {
  expect(shortenName(name)).toBe(expectedName);
});
