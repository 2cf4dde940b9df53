import { View } from 'react-native';

import { createPushService } from '../../src/adapters/pushService';

export const KADIKOY = { lat: 40.99, lng: 29.03, province: 'İstanbul', district: 'Kadıköy' };

function createTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    removeToken: async () => {
      storedToken = null;
    },
  };
}

/** Drive a fake component through its props: `fireEvent(datePicker, 'confirm', date)`. */
export function createFakeAdapters() {
  const position = { lat: KADIKOY.lat, lng: KADIKOY.lng };
  return {
    appearance: { setThemePreference: jest.fn() },
    createPushService,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    MapView: ({ ref, ...props }) => <View testID="map" {...props} />,
    fileSharing: {
      shareRemoteFile: jest.fn(async () => {}),
      removeDownloads: jest.fn(async () => {}),
    },
    location: { getCurrentPosition: jest.fn(async () => ({ status: 'found', position })) },
    photos: {
      pickPhotos: jest.fn(async () => ({ isDenied: false, uris: ['file:///photo.jpg'] })),
      selectAccount: jest.fn(),
      createUploadPart: jest.fn(async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' })),
      saveCopy: jest.fn(async () => {}),
      getCopyUri: jest.fn(async (name) => `file:///copies/${name}.jpg`),
      removeCopy: jest.fn(async () => {}),
      removeAllCopies: jest.fn(async () => {}),
    },
    systemLinks: {
      openSettings: jest.fn(async () => {}),
      dial: jest.fn(async () => {}),
      composeEmail: jest.fn(async () => {}),
    },
    tokenStore: createTokenStore(),
  };
}
