import { location } from '../../src/adapters/location';
import { browserConnectivity } from './browserConnectivity';
import { browserFileSharing } from './browserFileSharing';
import { browserPhotos } from './browserPhotos';
import { browserTokenStore } from './browserTokenStore';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';
import { fakeSystemLinks } from './fakeSystemLinks';

export const browserAdapters = {
  // A browser page has no system bars or dialogs to theme.
  appearance: { setThemePreference() {} },
  connectivity: browserConnectivity,
  DatePicker: FakeDatePicker,
  fileSharing: browserFileSharing,
  location,
  MapView: FakeMapView,
  photos: browserPhotos,
  systemLinks: fakeSystemLinks,
  tokenStore: browserTokenStore,
};
