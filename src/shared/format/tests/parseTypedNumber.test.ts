import { parseTypedNumber } from '../parseTypedNumber';

test.each([
  ['28.4', '28.4'],
  ['28,4', '28.4'],
  ['1,250', '1250'],
  ['1,250.50', '1250.50'],
  ['1.250,5', '1250.5'],
  ['1 250', '1250'],
  ['1\u00a0250', '1250'],
  [' 28 . 4 ', '28.4'],
  ['.5', '0.5'],
  ['28.', '28'],
  ['007', '7'],
  ['$3.50', '3.50'],
  ['246 lf', '246'],
  ['２８', '28'],
])('%j is read as %s', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ value });
});

test.each([
  ['abc', 'notANumber'],
  ['.', 'notANumber'],
  ['28 4', 'notANumber'],
  ['1,2,3', 'notANumber'],
  ['1e3', 'notANumber'],
  ['-5', 'negative'],
  ['1.250', 'tooManyDecimals'],
  ['0,125', 'tooManyDecimals'],
])('%j is refused as %s', (text, error) => {
  expect(parseTypedNumber(text)).toEqual({ error });
});
