import { t } from 'i18next';
import { z } from 'zod';

import { isManualLine } from './lineGroups';
import {
  Language,
  Unit,
  type CounterLine,
  type CounterLineInput,
  type LocalizedText,
} from '../../../shared/api';
import {
  createRequiredNumberSchema,
  createTextSchema,
  optionalLineSchema,
  REQUIRED,
} from '../../../shared/forms';
import { unitPriceSchema } from '../../prices';

// The server's limits.
const MAX_CODE_LENGTH = 20;
const MAX_JUSTIFICATION_LENGTH = 1000;
const MAX_QUANTITY = 100_000;

export const lineSchema = z.object({
  description: createLocalizedSchema(optionalLineSchema),
  quantity: createRequiredNumberSchema(MAX_QUANTITY).refine(quantity => Number(quantity) > 0, {
    error: () => t('editor.zeroQuantity', { ns: 'counter' }),
  }),
  unit: z.enum(Unit),
  unit_price: unitPriceSchema,
  save_price: z.boolean(),
  justification: createLocalizedSchema(createTextSchema(MAX_JUSTIFICATION_LENGTH)),
  code: createTextSchema(MAX_CODE_LENGTH),
  payable_on_completion: z.boolean(),
});

export type LineValues = z.output<typeof lineSchema>;

const NEW_LINE_VALUES: LineValues = {
  description: { en: '', es: '' },
  quantity: '1',
  unit: 'EA',
  unit_price: '',
  save_price: false,
  justification: { en: '', es: '' },
  code: '',
  payable_on_completion: false,
};

export function getInitialValues(line?: CounterLine): LineValues {
  if (!line) {
    return NEW_LINE_VALUES;
  }
  return {
    description: omitFallbackText(line, line.description),
    quantity: String(Number(line.quantity)),
    unit: line.unit,
    unit_price: line.unit_price,
    save_price: false,
    justification: omitFallbackText(line, line.justification),
    code: line.code,
    payable_on_completion: line.payable_on_completion,
  };
}

/** Omits the unchanged values, which would pin a line that an analysis has updated meanwhile. */
export function selectLineChanges(line: CounterLine, values: LineValues): CounterLineInput {
  const { description, justification, ...otherValues } = values;
  const initialValues = getInitialValues(line);
  return {
    ...omitUnchanged(otherValues, initialValues),
    description: omitUnchanged(description, initialValues.description),
    justification: omitUnchanged(justification, initialValues.justification),
  };
}

/** Text in either language is enough. */
function createLocalizedSchema(textSchema: z.ZodString) {
  const hasText = (text: LocalizedText) => text.en !== '' || text.es !== '';
  return z
    .object({ en: textSchema, es: textSchema })
    .refine(hasText, { ...REQUIRED, path: [Language.en] })
    .refine(hasText, { ...REQUIRED, path: [Language.es] });
}

/** The server repeats a manual line's text in the language that it was not written in. */
function omitFallbackText(line: CounterLine, text: LocalizedText): LocalizedText {
  const isRepeated =
    isManualLine(line) && line.edited_languages.length === 1 && text.en === text.es;
  return isRepeated ? { en: '', es: '', [line.edited_languages[0]]: text.en } : text;
}

function omitUnchanged<Values extends object>(values: Values, initialValues: NoInfer<Values>) {
  const entries = Object.entries(values).filter(
    ([key, value]) => value !== initialValues[key as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
