import * as Linking from 'expo-linking';

/** Each function rejects when no installed app handles the link. */
export const systemLinks = {
  openSettings: () => Linking.openSettings(),
  dial: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  composeEmail: (address) => Linking.openURL(`mailto:${address}`),
};
