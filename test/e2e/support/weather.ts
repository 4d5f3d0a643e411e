import type { Page } from '@playwright/test';

import { openTab, tapButton } from './preview';

/** Answers every later request with `body`, and refreshes Weather. */
export async function showResponse(page: Page, body: object) {
  await page.evaluate(text => {
    window.phone.services.fetch = async () => new Response(text);
  }, JSON.stringify(body));
  await openTab(page, 'Weather');
  await tapButton(page, 'Refresh weather');
}
