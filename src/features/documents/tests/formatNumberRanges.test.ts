import { formatNumberRanges } from '../domain/formatNumberRanges';

test('consecutive numbers become a range', () => {
  expect(formatNumberRanges([2, 5, 6, 7, 9])).toBe('2, 5–7, 9');
});
