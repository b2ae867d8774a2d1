import type { Page } from '@playwright/test';

/** Edits the server's responses at `urlPattern`, for a state that is too brief or rare to reach. */
export async function editResponses<Body>(
  page: Page,
  urlPattern: string,
  editBody: (body: Body) => void,
) {
  await page.route(urlPattern, async route => {
    const response = await route.fetch();
    const json: Body = await response.json();
    editBody(json);
    await route.fulfill({ response, json });
  });
}
