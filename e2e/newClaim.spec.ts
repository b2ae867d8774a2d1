import { listClaims } from './support/claims';
import { expect, test } from './support/fixtures';

// A public address point of the bundled county.
const LOCATION = { lat: 32.931387, lng: -96.471787 };

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'New claim' }).click();
  await page.getByLabel('Property address').fill('113 highview ln');
  await page.getByRole('button', { name: '113 Highview Lane' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'This is the property' }).waitFor();
});

test('create claim: confirming the satellite view saves a located draft with its own email', async ({
  page,
  api,
}) => {
  await page.getByRole('button', { name: 'This is the property' }).click();

  await expect(page.getByRole('tab', { name: 'Documents' })).toBeVisible();
  expect(await listClaims(api)).toMatchObject([
    {
      status: 'draft',
      ...LOCATION,
      property_confirmed: true,
      inbound_email: expect.stringMatching(/^highview-\w{12}@/),
    },
  ]);
});

test('Adjust pin saves the tapped location', async ({ page, api }) => {
  await page.getByRole('button', { name: 'Adjust pin' }).click();

  await page.getByRole('img', { name: 'Satellite view' }).click({ position: { x: 300, y: 50 } });
  await page.getByRole('button', { name: 'This is the property' }).click();

  await page.getByRole('tab', { name: 'Documents' }).waitFor();
  const [claim] = await listClaims(api);
  expect(claim.lat).toBeGreaterThan(LOCATION.lat);
  expect(claim.lng).toBeGreaterThan(LOCATION.lng);
});
