/** Formats ascending integers as "2, 5–7". */
export function formatNumberRanges(numbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of numbers) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) {
      range.last = number;
    } else {
      ranges.push({ first: number, last: number });
    }
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
