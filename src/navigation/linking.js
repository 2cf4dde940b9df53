const URL_PREFIX = 'civar://';
const PATH_PARAM_PATTERN = /:(\w+)/g;

/** Builds the deep link configuration. A linked screen opens above `routes[0]`, its back target. */
export function buildLinking(routes, launchLink) {
  const screens = Object.fromEntries(
    routes.map(({ name, path, screens: nestedPaths }) => [name, { path, screens: nestedPaths }]),
  );
  return {
    prefixes: [URL_PREFIX],
    getInitialURL: launchLink.getUrl,
    config: { initialRouteName: routes[0].name, screens },
  };
}

/**
 * Identifies a screen by the values of its path params, or returns undefined if it has none.
 * Without an id, a link to another lead would reuse the open quote form and the price typed into it.
 */
export function getScreenId(path = '', params = {}) {
  const values = [...path.matchAll(PATH_PARAM_PATTERN)].map(([, name]) => params[name]);
  return values.join('/') || undefined;
}
