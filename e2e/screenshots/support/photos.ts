import type { Page } from '@playwright/test';

/** Returns the dev server's drawing of a roof as a PNG, in the form that file inputs accept. */
export async function createRoofPhoto(page: Page) {
  const drawingPage = await page.context().newPage();
  await drawingPage.setViewportSize({ width: 640, height: 480 });
  await drawingPage.goto('/api/dev/satellite?zoom=20');
  const buffer = await drawingPage.screenshot();
  await drawingPage.close();
  return { name: 'roof.png', mimeType: 'image/png', buffer };
}
