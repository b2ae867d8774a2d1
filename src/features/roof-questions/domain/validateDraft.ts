import { getFixedT } from 'i18next';

import { isAnswered } from './answers';
import { isTypedField, TYPED_FIELDS, VALIDATED_FIELDS, type RoofDraft } from './fields';
import type { RoofAnswers, RoofField } from '../../../shared/api';
import { createOptionalNumberSchema } from '../../../shared/forms';

type FieldMessages = Partial<Record<RoofField, string>>;

const REQUIRED_FIELDS = [
  'prior_covering',
  'pitch_rise',
  'stories',
  'squares',
  'drip_edge_lf',
] as const;
const PARTIAL_AREA_FIELDS = ['steep_squares', 'high_roof_squares', 'low_slope_squares'] as const;

/** Converts `draft` to the API's values. They are valid only if `messages` is empty. */
export function validateDraft(draft: RoofDraft): { answers: RoofAnswers; messages: FieldMessages } {
  const { answers, messages } = parseTypedFields(draft);
  return { answers, messages: { ...checkAnswers(answers), ...messages } };
}

function parseTypedFields(draft: RoofDraft) {
  const answers = { ...draft };
  const messages: FieldMessages = {};
  for (const field of VALIDATED_FIELDS.filter(isTypedField)) {
    const schema = createOptionalNumberSchema(TYPED_FIELDS[field].max);
    const { data = null, error } = schema.safeParse(String(draft[field] ?? ''));
    answers[field] = field === 'solar_panel_count' && data !== null ? Number(data) : data;
    if (error) {
      messages[field] = error.issues[0].message;
    }
  }
  return { answers: answers as RoofAnswers, messages };
}

function checkAnswers(answers: RoofAnswers): FieldMessages {
  const t = getFixedT(null, 'roofQuestions');
  const messages: FieldMessages = {};
  const exceedsTotal = (part: RoofField, total: RoofField) =>
    isAnswered(answers[total]) && Number(answers[part]) > Number(answers[total]);

  for (const field of REQUIRED_FIELDS.filter(required => !isAnswered(answers[required]))) {
    messages[field] = t(`required.${field}`);
  }
  for (const field of PARTIAL_AREA_FIELDS.filter(area => exceedsTotal(area, 'squares'))) {
    messages[field] = t('errors.exceedsSquares');
  }
  if (Number(answers.squares) === 0) {
    messages.squares = t('required.squares');
  }
  if (exceedsTotal('cricket_count', 'chimney_count')) {
    messages.cricket_count = t('errors.exceedsChimneys');
  }
  if (!Number.isInteger(answers.solar_panel_count ?? 0)) {
    messages.solar_panel_count = t('errors.wholeNumber');
  }
  for (const field of ['eave_lf', 'eave_overhang_in'] as const) {
    if (answers.ice_barrier_required && !isAnswered(answers[field])) {
      messages[field] = t('errors.neededForIceBarrier');
    }
  }
  return messages;
}
