import { Linking } from 'react-native';

/**
 * The link that started the app. The system reports it for the life of the process, and each
 * sign-in and sign-out mounts a new navigator that asks for it.
 */
export function createLaunchLink() {
  let isConsumed = false;

  return {
    getUrl: async () => (isConsumed ? null : Linking.getInitialURL()),

    consume() {
      isConsumed = true;
    },
  };
}
