import { API_URL } from '../support/environment';

// Without these the app shows no screen at all, so no state intercepts them.
const SESSION_PATHS = ['/me', '/operator'];
const CATALOG_PATHS = ['/categories', '/services'];
const COUNT_PATHS = ['/conversations/unread-count', '/leads/counts', '/moderation/open-counts'];
const ZERO_COUNTS = { count: 0, new: 0, quoted: 0, caseCount: 0, certificationCount: 0 };

function matchApiCalls(excludedPaths) {
  return ({ origin, pathname }) =>
    origin === API_URL && !excludedPaths.includes(pathname) && !pathname.startsWith('/photos');
}

/** Leaves every API call unanswered. The returned function fails them and all later ones. */
export async function suspendApiCalls(page) {
  let failCalls;
  const failure = new Promise((resolve) => (failCalls = resolve));
  await page.route(matchApiCalls(SESSION_PATHS), async (route) => {
    await failure;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  return failCalls;
}

/** Removes the items of every list response but the catalog's, and zeroes their counts. */
export function emptyLists(page) {
  return page.route(matchApiCalls([...SESSION_PATHS, ...CATALOG_PATHS]), async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    const body = response.status() === 200 && (await response.json());
    if (COUNT_PATHS.includes(new URL(response.url()).pathname)) {
      return route.fulfill({ response, json: { ...body, ...ZERO_COUNTS } });
    }
    const json = body?.items ? { ...body, items: [], nextCursor: null } : undefined;
    return route.fulfill({ response, json });
  });
}

export function overrideAccount(page, account) {
  return page.route(`${API_URL}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...account } });
  });
}
