import { t } from 'i18next';

import { createLargeClaim, SIX_FIGURE_LINE } from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type { Counter } from '../../src/shared/api/generated/client';
import { getCurrentLanguage } from '../../src/shared/i18n';

test.beforeEach(({ api }) => createLargeClaim(api));

test('counter without data', async ({ app }) => {
  await app.captureQueryStates('counter', '**/counter', () => app.loadClaim('Counter'));
});

test('lines', async ({ app, context }) => {
  await app.loadClaim('Counter');
  await app.captureState('counter', t('counter:addLine'));
  await app.captureState('counter-notes', t('counter:estimateNote'));
  await context.setOffline(true);
  await app.captureState('counter-offline', t('counter:addLine'));
});

test('lines with notices', async ({ app, page }) => {
  await editResponses<Counter>(
    page,
    '**/counter',
    ({ lines: [editedLine, excludedLine, grantedLine] }) => {
      editedLine.is_edited = true;
      editedLine.review_reason = 'finding_changed';
      excludedLine.included = false;
      excludedLine.exclusion_reason = 'counted_in_waste';
      grantedLine.included = false;
      grantedLine.exclusion_reason = 'already_granted';
    },
  );
  await app.loadClaim('Counter');
  await app.captureState('counter-review', t('counter:review.finding_changed.title'));
  await app.captureState('counter-excluded', t('counter:exclusionReasons.counted_in_waste'));
  await app.captureState('counter-granted', t('counter:exclusionReasons.already_granted'));
});

test('editing a generated line', async ({ app, page }) => {
  await app.loadClaim('Counter');
  await page.getByText('RFG DRIP').click();
  await app.typeInto(t('counter:editor.quantity'), '260');
  await app.typeInto(t('counter:editor.unitPrice'), '4.10');
  await app.captureState('counter-editor', t('counter:editor.save_price.label'));
  await app.closeSheet();
  await app.captureState('counter-editor-discard', t('discard.title'));
  await app.pressButton(t('discard.cancel'));
  await app.pressButton(t('save'));
  await page.getByText('260 LF × $4.10').click();
  await app.typeInto(t('counter:editor.justification'), 'This is bad faith.');
  await app.pressButton(t('save'));
  await page.getByRole('alert').waitFor();
  await app.captureState('counter-editor-refused', t('counter:reset.action'));
  await app.pressButton(t('counter:reset.action'));
  await app.captureState('counter-reset', t('counter:reset.title'));
});

test('editing a manual line', async ({ app }) => {
  await app.loadClaim('Counter');
  await app.pressButton(t('counter:addLine'));
  await app.pressButton(t('save'));
  await app.captureState('counter-editor-invalid', t('validation.required'));
  await app.closeSheet();
  await app.pressButton(
    t('counter:editLine', { description: SIX_FIGURE_LINE.description[getCurrentLanguage()] }),
  );
  await app.captureState('counter-editor-manual', t('counter:editor.title'));
  await app.pressButton(t('counter:delete.action'));
  await app.captureState('counter-delete', t('counter:delete.title'));
});
