/** Joins the parts that are present: "Plano, TX · Lone Prairie Mutual". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Splits at the first comma. `locality` is empty for an address without one. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street, ...rest] = address.split(',');
  return { street, locality: rest.join(',').trim() };
}

/** Ignores case, accents and punctuation. */
export function containsAllWords(text: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.,'’#-]/g, '');
}
