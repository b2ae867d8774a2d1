import type { CounterLine } from '../../../shared/api';

/** A new manual line appears beside the button that adds it, and granted lines come last. */
const GROUP_KEYS = ['manual', 'missing', 'quantity_increase', 'granted'] as const;

export function isManualLine(line: CounterLine): boolean {
  return line.rule === null;
}

/** Returns the non-empty groups, as the sections of a `SectionList`. */
export function groupLines(lines: CounterLine[]) {
  const groups = GROUP_KEYS.map(key => ({
    key,
    data: lines.filter(line => getGroupKey(line) === key),
  }));
  return groups.filter(group => group.data.length > 0);
}

function getGroupKey(line: CounterLine): (typeof GROUP_KEYS)[number] {
  if (line.exclusion_reason === 'already_granted') {
    return 'granted';
  }
  return isManualLine(line) ? 'manual' : line.kind;
}
