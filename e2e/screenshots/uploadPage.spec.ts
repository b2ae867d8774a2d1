import { LONG_CLAIM, LONG_COMPANY_NAME, LONG_STREET } from './support/claims';
import { test } from './support/fixtures';
import { createClaim } from '../support/claims';
import { downloadSample } from '../support/documents';

// The server translates this page, so its controls are located by id.
test('client upload page', async ({ app, api, page, context, locale }) => {
  await api.patch('account', { data: { company_name: LONG_COMPANY_NAME } });
  const { id } = await createClaim(api, LONG_CLAIM);
  const response = await api.post(`claims/${id}/client-links`, {
    data: { channel: 'sms', language: locale },
  });
  await page.goto((await response.json()).url);
  await app.captureState('upload-page', LONG_STREET);

  await page.locator('#pdf-input').setInputFiles(await downloadSample(api, 'estimate'));
  await context.setOffline(true);
  await page.locator('#send').click();
  await page.getByRole('alert').waitFor();
  await app.captureState('upload-page-offline', 'estimate.pdf');

  await context.setOffline(false);
  await page.locator('#send').click();
  await page.locator('#confirmation').waitFor();
  await app.captureState('upload-page-success', LONG_COMPANY_NAME);

  await api.post('dev/clock', { data: { days: 14 } });
  await page.reload();
  await app.captureState('upload-page-expired', locale === 'es' ? 'English' : 'Español');
});
