import { expect, type Locator, type Page } from '@playwright/test';
import { t } from 'i18next';

import { listUndersizedControls, listUnlabeledControls } from './accessibility';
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

  async loadSettings() {
    await this.loadApp();
    await this.pressTab(t('tabs.settings'));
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

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name }).click();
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

  /** Captures the screen once it shows `expectedText`. */
  async captureState(stateName: string, expectedText: string) {
    await this.captureElement(stateName, this.page.getByText(expectedText));
  }

  /**
   * Captures the states of `QueryView` while the request at `urlPattern` has no result.
   * `loadScreen` must load the app and navigate to the screen.
   */
  async captureQueryStates(
    screenName: string,
    urlPattern: string,
    loadScreen: () => Promise<void>,
  ) {
    await this.page.route(urlPattern, () => {});
    await loadScreen();
    const skeleton = this.page.getByRole('progressbar', { name: t('loading') });
    await this.captureElement(`${screenName}-loading`, skeleton);

    await this.page.route(urlPattern, route => route.fulfill({ status: 500 }));
    await loadScreen();
    await this.captureState(`${screenName}-load-error`, t('loadFailed'));

    await this.page.route(urlPattern, route => route.abort());
    await this.pressButton(t('retry'));
    await this.captureState(`${screenName}-no-connection`, t('needsConnectionHint'));
  }

  /** Waits for `locator`, checks the controls' accessibility and captures each variant. */
  private async captureElement(stateName: string, locator: Locator) {
    const element = locator.filter({ visible: true }).first();
    await element.waitFor();
    await this.page.waitForTimeout(TRANSITION_MS);
    expect.soft(await listUnlabeledControls(this.page), `unlabeled in ${stateName}`).toEqual([]);
    expect.soft(await listUndersizedControls(this.page), `undersized in ${stateName}`).toEqual([]);
    await captureVariants(element, this.language, stateName);
  }
}
