export type TypedNumber =
  { value: string } | { error: 'notANumber' | 'negative' | 'tooManyDecimals' };

/** The notations that people type, each capturing the integer part and the fraction. */
const NOTATIONS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,250.5
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 250,5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.250,5
  /^(\d*)(?:[.,](\d*))?$/, // 28.4 and 28,4
];

/**
 * Converts a typed quantity or price to the API's decimal string. `1.250` is refused, because it
 * means 1250 to some users and 1.25 to others.
 */
export function parseTypedNumber(text: string): TypedNumber {
  const number = text
    .normalize('NFKC')
    .replace(/^\s*\$|(sq|lf|sf|ea|ft|%)\s*$/gi, '')
    .replace(/\s*([.,])\s*/g, '$1')
    .trim();
  if (/^[-−]/.test(number)) {
    return { error: 'negative' };
  }
  const match = NOTATIONS.map(notation => notation.exec(number)).find(Boolean);
  if (!match || !/\d/.test(number)) {
    return { error: 'notANumber' };
  }
  const [, integerPart, fraction = ''] = match;
  if (fraction.length > 2) {
    return { error: 'tooManyDecimals' };
  }
  const integer = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return { value: fraction ? `${integer}.${fraction}` : integer };
}
