import { t } from 'i18next';
import { z } from 'zod';

import { formatQuantity, parseTypedNumber } from '../format';

/** The server's limit for one-line fields. */
const MAX_LINE_LENGTH = 200;
const MIN_PHONE_DIGIT_COUNT = 10;

// Messages are functions, so that they use the language at the time of validation.

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('validation.tooLong', { count: maxLength }) });
}

export const REQUIRED = { error: () => t('validation.required') };

export const optionalLineSchema = createTextSchema(MAX_LINE_LENGTH);

export const requiredLineSchema = optionalLineSchema.min(1, REQUIRED);

export const emailSchema = optionalLineSchema.regex(z.regexes.email, {
  error: () => t('validation.email'),
});

export const optionalEmailSchema = optionalLineSchema.refine(
  text => text === '' || z.regexes.email.test(text),
  { error: () => t('validation.email') },
);

export const optionalPhoneSchema = optionalLineSchema.refine(
  text => text === '' || text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
  { error: () => t('validation.phone') },
);

/** Converts typed text to a decimal string from 0 to `max`, and blank text to null. */
export function createOptionalNumberSchema(max: number) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const result = parseTypedNumber(text);
    if ('error' in result) {
      context.addIssue(t(`validation.${result.error}`));
      return z.NEVER;
    }
    if (Number(result.value) > max) {
      context.addIssue(t('validation.tooLarge', { max: formatQuantity(max) }));
    }
    return result.value;
  });
}

export function createRequiredNumberSchema(max: number) {
  return createOptionalNumberSchema(max).pipe(z.string(REQUIRED));
}
