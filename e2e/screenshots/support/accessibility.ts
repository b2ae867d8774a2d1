import type { Locator, Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

/** react-native-web makes each `Pressable` focusable, whether or not it has a role. */
const CONTROL_WITHOUT_ROLE = 'div[tabindex="0"]:not([role])';

/** In points. The preview ignores `hitSlop`. */
const MIN_TARGET_SIZE = 44;

/** Returns the HTML of each visible control that lacks a role or an accessible name. */
export function listUnlabeledControls(page: Page): Promise<string[]> {
  return locateControls(page, /^$/)
    .or(page.locator(CONTROL_WITHOUT_ROLE))
    .filter({ visible: true })
    .evaluateAll(elements => elements.map(element => element.outerHTML));
}

/** Returns the HTML of each visible control whose width or height is below `MIN_TARGET_SIZE`. */
export function listUndersizedControls(page: Page): Promise<string[]> {
  return locateControls(page)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.outerHTML),
      MIN_TARGET_SIZE,
    );
}

function locateControls(page: Page, name?: RegExp): Locator {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name })).reduce((union, locator) =>
    union.or(locator),
  );
}
