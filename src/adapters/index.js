import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { location } from './location';
import { MapView } from './MapView';
import { photos } from './photos';
import { systemLinks } from './systemLinks';
import { tokenStore } from './tokenStore';

export const deviceAdapters = {
  connectivity,
  DatePicker,
  location,
  MapView,
  photos,
  systemLinks,
  tokenStore,
};
