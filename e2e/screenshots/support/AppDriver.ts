import { expect, type Page } from '@playwright/test';
import { t } from 'i18next';

import { listInaccessibleControls } from './accessibility';
import { LONG_STREET } from './claims';
import { captureVariants } from './variants';
import type { ClaimTabName } from '../../../src/shared/navigation';

/** Covers the longest transition, which is a progress bar's. */
const TRANSITION_MS = 350;

export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly language: string,
  ) {}

  async loadApp() {
    await this.page.goto('/?devtools=off');
  }

  /** Loads the app and shows a tab of the claim at `LONG_STREET`. */
  async loadClaim(tab: ClaimTabName) {
    await this.loadApp();
    await this.pressButton(LONG_STREET);
    await this.pressTab(t(`claims:tabs.${tab}`));
  }

  /** Denies the camera and photo permissions until the app is loaded again. */
  async denyPermissions() {
    await this.page.evaluate(() => history.replaceState(null, '', '?permissions=denied'));
  }

  /** Presses the last match, which is the one in the topmost sheet. */
  async pressButton(name: string) {
    await this.page.getByRole('button', { name }).last().click();
  }

  async pressTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async closeSheet() {
    await this.page
      .getByRole('button', { name: t('close'), exact: true })
      .last()
      .click();
  }

  async typeInto(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /** Scrolls to `expectedText`, checks the controls' accessibility and captures each variant. */
  async captureState(stateName: string, expectedText: string) {
    await this.page
      .getByText(expectedText)
      .filter({ visible: true })
      .first()
      .scrollIntoViewIfNeeded();
    await this.page.waitForTimeout(TRANSITION_MS);
    expect
      .soft(await listInaccessibleControls(this.page), `inaccessible controls in ${stateName}`)
      .toEqual([]);
    await captureVariants(this.page, this.language, stateName);
  }
}
