import { isTypedField, type RoofDraft } from './fields';
import {
  RoofField,
  type Prefill,
  type RoofAnswers,
  type RoofSelection,
  type SavedRoofProfile,
} from '../../../shared/api';
import { parseTypedNumber } from '../../../shared/format';

const ALL_FIELDS = Object.values(RoofField);
const SELECTION_FIELDS = ['roof_section', 'report_structure_index', 'replacement_reason'] as const;

export function isAnswered(value: unknown): boolean {
  return value !== undefined && value !== null;
}

/**
 * Returns the answers that a prefill must not replace. Selecting another roof or scope discards
 * the saved answers that were prefilled, because they measure the previous selection.
 */
export function mergeOwnAnswers(
  saved: SavedRoofProfile,
  queuedAnswers: RoofAnswers,
  edits: RoofDraft,
): RoofDraft {
  const isSelectionChanged = SELECTION_FIELDS.some(
    field => field in edits && !hasSameAnswer(field, edits, saved.answers),
  );
  const staleFields = isSelectionChanged ? saved.prefilled_fields : [];
  const savedAnswers = pickAnswers(saved.answers, field => !staleFields.includes(field));
  return { ...savedAnswers, ...queuedAnswers, ...edits };
}

export function applyPrefill(ownAnswers: RoofDraft, prefill?: Prefill): RoofDraft {
  const prefilledAnswers =
    prefill && pickAnswers(prefill.profile, field => field in prefill.sources);
  return { ...prefilledAnswers, ...ownAnswers };
}

export function getSelection(ownAnswers: RoofDraft): RoofSelection {
  const squares = parseTypedNumber(String(ownAnswers.squares ?? ''));
  return {
    roof_section: ownAnswers.roof_section ?? null,
    report_structure_index: ownAnswers.report_structure_index ?? null,
    replacement_reason: ownAnswers.replacement_reason ?? null,
    squares: 'value' in squares ? squares.value : null,
  };
}

/**
 * Returns the fields of `answers` that differ from `storedAnswers`. A prefilled answer that the
 * user cleared is sent as null, so that it is not prefilled again.
 */
export function selectChanges(
  answers: RoofAnswers,
  storedAnswers: RoofAnswers,
  edits: RoofDraft,
): RoofAnswers {
  const changedFields = ALL_FIELDS.filter(
    field =>
      !hasSameAnswer(field, answers, storedAnswers) ||
      (field in edits && !(field in storedAnswers)),
  );
  return Object.fromEntries(changedFields.map(field => [field, answers[field] ?? null]));
}

/** Treats `28.4` and `28.40` as equal, and null as absent. */
export function hasSameAnswer(field: RoofField, first: RoofDraft, second: RoofDraft): boolean {
  const serialize = (value: unknown) =>
    JSON.stringify(isTypedField(field) && isAnswered(value) ? Number(value) : (value ?? null));
  return serialize(first[field]) === serialize(second[field]);
}

function pickAnswers(answers: RoofAnswers, predicate: (field: RoofField) => boolean): RoofAnswers {
  const fields = ALL_FIELDS.filter(field => field in answers && predicate(field));
  return Object.fromEntries(fields.map(field => [field, answers[field]]));
}
