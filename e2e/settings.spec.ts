import { createClaim } from './support/claims';
import { grantCredits } from './support/counter';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/?devtools=off');
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('company details and a logo are saved to the account', async ({ page, api }) => {
  await page.getByRole('button', { name: 'Add your company' }).click();
  await page.getByLabel('Company name').fill('Summit Roofing');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photos' }).click();
  await (await fileChooser).setFiles('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png');
  await page.getByRole('button', { name: 'Remove logo' }).waitFor();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Summit Roofing' })).toBeVisible();
  expect(await (await api.get('account')).json()).toMatchObject({
    company_name: 'Summit Roofing',
    logo_file_id: expect.any(String),
  });
});

test('signing out revokes the token', async ({ page, api }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('button', { name: 'Sign out of this phone' }).click();

  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect(api.get('account')).rejects.toThrow('401');
});

test('after account deletion, the same email starts a new account', async ({
  page,
  api,
  session,
}) => {
  await createClaim(api);
  await grantCredits(api, 3);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByText('You will lose 3 unused credits').waitFor();

  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByLabel('Work email')).toBeVisible();
  const response = await api.post('dev/sessions', { data: { email: session.user.email } });
  const { user } = await response.json();
  expect(user.id).not.toBe(session.user.id);
  expect(user.credit_balance).toBe(0);
});
