import { useState } from 'react';

import { useSearchCenter } from '../../context/SearchCenterContext';
import { useLocatePlace } from '../../hooks/usePlaces';

/**
 * The center of one search. "Search this area" moves it for this screen only, so that looking around
 * the map does not change where the customer's next quote request goes.
 */
export function useSearchArea() {
  const { searchCenter, setSearchCenter } = useSearchCenter();
  const [area, setArea] = useState(null);
  const areaLocator = useLocatePlace((place) => setArea({ place, replaces: searchCenter }));
  const deviceLocator = useLocatePlace(setSearchCenter);
  const isAreaSearch = area?.replaces === searchCenter;

  return {
    center: isAreaSearch ? area.place : searchCenter,
    isAreaSearch,
    isLocatingArea: areaLocator.isLocating,
    isLocatingDevice: deviceLocator.isLocating,
    failure: areaLocator.failure ?? deviceLocator.failure,
    searchAround({ lat, lng }) {
      deviceLocator.cancel();
      areaLocator.locate({ lat, lng });
    },
    searchAroundDevice() {
      areaLocator.cancel();
      deviceLocator.locate();
    },
    clearFailure() {
      if (areaLocator.failure) areaLocator.cancel();
      if (deviceLocator.failure) deviceLocator.cancel();
    },
  };
}
