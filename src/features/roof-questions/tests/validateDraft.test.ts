import { REQUIRED_ANSWERS } from './support';
import { initializeI18n } from '../../../shared/i18n';
import type { RoofDraft } from '../domain/fields';
import { validateDraft } from '../domain/validateDraft';

beforeAll(() => initializeI18n('en'));

test('a drip edge of 0 is an answer', () => {
  expect(validateDraft({ ...REQUIRED_ANSWERS, drip_edge_lf: '0' }).messages).toEqual({});
});

test('a typed count becomes an integer', () => {
  expect(validateDraft({ solar_panel_count: '24' }).answers.solar_panel_count).toBe(24);
});

test.each<[RoofDraft, object]>([
  [{ squares: '0' }, { squares: 'Enter the roof’s squares.' }],
  [{ squares: 'about 30' }, { squares: 'Enter a number, like 28.4 or 1,250.' }],
  [{ waste_percent: '51' }, { waste_percent: 'Enter 50 or less.' }],
  [{ solar_panel_count: '2.5' }, { solar_panel_count: 'Enter a whole number.' }],
  [
    { chimney_count: 1, cricket_count: 2 },
    { cricket_count: 'This can’t be more than the number of chimneys.' },
  ],
  [
    { ice_barrier_required: true, eave_overhang_in: '18' },
    { eave_lf: 'We need this to size the ice barrier.' },
  ],
])('%j is refused with its cause', (draft, expectedMessages) => {
  expect(validateDraft({ ...REQUIRED_ANSWERS, ...draft }).messages).toEqual(expectedMessages);
});
