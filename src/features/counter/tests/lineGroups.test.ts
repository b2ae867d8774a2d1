import { buildCounterLine } from '../../../../test/builders/counter';
import { groupLines } from '../domain/lineGroups';

test('a manual line is listed before the generated ones', () => {
  const groups = groupLines([buildCounterLine(), buildCounterLine({ rule: null })]);

  expect(groups.map(group => group.key)).toEqual(['manual', 'missing']);
});

test('a line that the carrier has granted is listed last', () => {
  const groups = groupLines([
    buildCounterLine({ exclusion_reason: 'already_granted' }),
    buildCounterLine({ kind: 'quantity_increase' }),
  ]);

  expect(groups.map(group => group.key)).toEqual(['quantity_increase', 'granted']);
});
