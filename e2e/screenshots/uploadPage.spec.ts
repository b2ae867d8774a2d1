// The server translates this page, so its controls are located by id.
import { LONG_CLAIM, LONG_COMPANY_NAME, LONG_STREET } from './support/claims';
import { test } from './support/fixtures';
import { createRoofPhoto } from './support/photos';
import { createClaim } from '../support/claims';
import { downloadSample } from '../support/documents';

test.beforeEach(async ({ api, page, locale }) => {
  await api.patch('account', { data: { company_name: LONG_COMPANY_NAME } });
  const { id } = await createClaim(api, LONG_CLAIM);
  const response = await api.post(`claims/${id}/client-links`, {
    data: { channel: 'sms', language: locale },
  });
  await page.goto((await response.json()).url);
});

test('sending a PDF', async ({ app, api, page, context }) => {
  await app.captureState('upload-page', LONG_STREET);

  await page.locator('#pdf-input').setInputFiles(await downloadSample(api, 'estimate'));
  await context.setOffline(true);
  await page.locator('#send').click();
  await app.captureState('upload-page-offline', await page.getByRole('alert').innerText());

  await context.setOffline(false);
  await page.locator('#send').click();
  await page.locator('#confirmation').waitFor();
  await app.captureState('upload-page-success', LONG_COMPANY_NAME);
});

test('sending photos', async ({ app, page }) => {
  const photo = await createRoofPhoto(page);
  await page.locator('#photo-input').setInputFiles([photo, photo]);
  await app.captureState('upload-page-photos', await page.locator('#add-more-photos').innerText());

  await page.route('**/*', () => {});
  await page.locator('#send').click();
  await app.captureState('upload-page-sending', await page.locator('#sending-label').innerText());
});

test('expired link', async ({ app, api, page, locale }) => {
  await api.post('dev/clock', { data: { days: 14 } });
  await page.reload();
  await app.captureState('upload-page-expired', locale === 'es' ? 'English' : 'Español');
});
