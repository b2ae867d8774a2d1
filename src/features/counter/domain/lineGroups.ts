import type { CounterLine } from '../../../shared/api';

const GROUP_KEYS = ['missing', 'quantity_increase', 'manual'] as const;

export function isManualLine(line: CounterLine): boolean {
  return line.rule === null;
}

/** Returns the non-empty groups, as the sections of a `SectionList`. */
export function groupLines(lines: CounterLine[]) {
  const groups = GROUP_KEYS.map(key => ({
    key,
    data: lines.filter(line => (isManualLine(line) ? 'manual' : line.kind) === key),
  }));
  return groups.filter(group => group.data.length > 0);
}
