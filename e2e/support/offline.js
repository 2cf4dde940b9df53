import { WEB_URL } from './environment';

/** Restarts the app without a network. Its own files stay available, as they are on a phone. */
export async function restartOffline(page) {
  await page.route(`${WEB_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
}
