import type { Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'switch',
  'tab',
  'textbox',
] as const;

/** react-native-web makes each `Pressable` focusable, whether or not it has a role. */
const CONTROL_WITHOUT_ROLE = 'div[tabindex="0"]:not([role])';

/** Returns the HTML of each visible control that lacks a role or an accessible name. */
export function listInaccessibleControls(page: Page): Promise<string[]> {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name: /^$/ }))
    .reduce((union, locator) => union.or(locator), page.locator(CONTROL_WITHOUT_ROLE))
    .filter({ visible: true })
    .evaluateAll(elements => elements.map(element => element.outerHTML));
}
