import {
  RoofField,
  type Prefill,
  type PrefillSource,
  type RoofAnswers,
  type RoofProfile,
} from '../../src/shared/api';

/** Returns a prefill of `answers`, all from `source`. */
export function buildPrefill(answers: RoofAnswers, source: PrefillSource = 'estimate'): Prefill {
  const entries = Object.values(RoofField).map(field => [field, answers[field] ?? null]);
  return {
    profile: Object.fromEntries(entries) as RoofProfile,
    sources: Object.fromEntries(Object.keys(answers).map(field => [field, source])),
    roofs: [],
    structures: [],
    is_repair: false,
    carrier_squares: '28.40',
  };
}
