/** Browser tests read the links from `window.openedLinks`. */
async function recordLink(url) {
  globalThis.openedLinks = [...(globalThis.openedLinks ?? []), url];
  console.info(`A phone would open ${url}`);
}

export const fakeSystemLinks = {
  openSettings: () => recordLink('app-settings:'),
  dial: (phoneNumber) => recordLink(`tel:${phoneNumber}`),
  composeEmail: (address) => recordLink(`mailto:${address}`),
};
