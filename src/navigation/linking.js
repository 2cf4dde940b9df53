const URL_PREFIX = 'civar://';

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
