import { AppDriver } from './AppDriver';
import { initializeI18n } from '../../../src/shared/i18n';
import { test as base } from '../../support/fixtures';

/** `app` sets the account and i18next's `t` to the language of the Playwright project. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page, api, locale }, provide) {
    await initializeI18n(locale!);
    await api.patch('account', { data: { language: locale } });
    await provide(new AppDriver(page, locale!));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
