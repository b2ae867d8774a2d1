import type { Locator, Page } from '@playwright/test';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** The largest font size or line height of `Text`, in pixels. */
const MAX_TEXT_METRIC = 46;
/** The widths that `TextColumn` and `TypedQuestion` multiply by `fontScale`, in pixels. */
const SCALED_WIDTHS = [104, 124];

/** The first variant is the default one, in which the scenario continues. */
const VARIANTS = [
  { name: '390-light', viewport: REGULAR_VIEWPORT, colorScheme: 'light', fontScale: 1 },
  { name: '390-dark', viewport: REGULAR_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
  { name: '320-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', viewport: SMALL_VIEWPORT, colorScheme: 'light', fontScale: 1 },
  { name: '390-text-200', viewport: REGULAR_VIEWPORT, colorScheme: 'light', fontScale: 2 },
  { name: '390-text-150', viewport: REGULAR_VIEWPORT, colorScheme: 'light', fontScale: 1.5 },
] as const;

type Variant = (typeof VARIANTS)[number];

/** Writes `build/screenshots/<language>-<variant>/<stateName>.png`, each with `element` in view. */
export async function captureVariants(element: Locator, language: string, stateName: string) {
  const page = element.page();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await element.scrollIntoViewIfNeeded();
    await page.screenshot({
      path: `build/screenshots/${language}-${variant.name}/${stateName}.png`,
      animations: 'disabled',
    });
  }
  await applyVariant(page, VARIANTS[0]);
}

async function applyVariant(page: Page, { viewport, colorScheme, fontScale }: Variant) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(applyStyleSheet, buildFontScaleCss(fontScale));
}

/** Imitates the system's text size and the limits that `Text` sets, which the preview ignores. */
function buildFontScaleCss(fontScale: number): string {
  const metricRules = Array.from(
    { length: MAX_TEXT_METRIC + 1 },
    (_, pixels) => `
      [class~="text-[${pixels}px]"] { font-size: calc(${pixels}px * var(--font-scale)) }
      [class~="leading-[${pixels}px]"] { line-height: calc(${pixels}px * var(--font-scale)) }`,
  );
  const widthRules = SCALED_WIDTHS.map(
    pixels =>
      `[style*="flex-basis: ${pixels}px"] { flex-basis: ${pixels * fontScale}px !important }`,
  );
  return `
    :root { --font-scale: ${fontScale} }
    /* The client's upload page has no React root, and sizes its text in rem. */
    :root:not(:has(#root)) { font-size: ${fontScale}rem }
    [class~="text-[30px]"] { --font-scale: min(${fontScale}, 1.5) }
    [class~="text-[38px]"] { --font-scale: min(${fontScale}, 1.2) }
    ${metricRules.join('')}
    ${widthRules.join('')}`;
}

/** Runs in the page. Resolves after two frames, so that layout callbacks have rendered. */
async function applyStyleSheet(css: string) {
  document.adoptedStyleSheets = [await new CSSStyleSheet().replace(css)];
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}
