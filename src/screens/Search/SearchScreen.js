import { useState } from 'react';

import { Screen } from '../../components/Common';
import { useProviderSearch } from '../../hooks/useProviderSearch';
import { ListResults } from './ListResults';
import { MapResults } from './MapResults';
import { RequireSearchCenter } from './RequireSearchCenter';
import { DEFAULT_FILTERS } from './searchFilters';
import { SearchHeader } from './SearchHeader';
import { useSearchArea } from './useSearchArea';

function ProviderSearch({ categoryId, serviceId, view }) {
  const area = useSearchArea();
  const [filters, setFilters] = useState({ ...DEFAULT_FILTERS, categoryId, serviceId });
  const [isMapShown, setIsMapShown] = useState(view !== 'list');
  const [hasMapFailed, setHasMapFailed] = useState(false);
  // Also loaded under the map, so that the list is ready for a switch, a map failure or offline use.
  const listQuery = useProviderSearch(area.center, filters);

  const updateFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));

  function showMap() {
    setHasMapFailed(false);
    setIsMapShown(true);
  }

  function handleMapFailure() {
    setHasMapFailed(true);
    setIsMapShown(false);
  }

  const header = <SearchHeader center={area.center} filters={filters} onChange={updateFilters} />;
  const resultProps = { listQuery, filters, onChangeFilters: updateFilters };

  return (
    <Screen scroll={false} isEdgeToEdge>
      {isMapShown ? (
        <MapResults
          {...resultProps}
          header={header}
          area={area}
          onShowList={() => setIsMapShown(false)}
          onFailure={handleMapFailure}
        />
      ) : (
        <ListResults
          {...resultProps}
          header={header}
          center={area.center}
          hasMapFailed={hasMapFailed}
          onShowMap={showMap}
        />
      )}
    </Screen>
  );
}

export function SearchScreen({ route }) {
  // The key restarts the search when a link arrives while this screen is open.
  return (
    <RequireSearchCenter>
      <ProviderSearch key={JSON.stringify(route.params)} {...route.params} />
    </RequireSearchCenter>
  );
}
