import { appearance } from './appearance';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { fileSharing } from './fileSharing';
import { location } from './location';
import { MapView } from './MapView';
import { photos } from './photos';
import { createPushService } from './pushService';
import { systemLinks } from './systemLinks';
import { tokenStore } from './tokenStore';

export const deviceAdapters = {
  appearance,
  connectivity,
  createPushService,
  DatePicker,
  fileSharing,
  location,
  MapView,
  photos,
  systemLinks,
  tokenStore,
};
