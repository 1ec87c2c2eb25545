import type { ReactElement } from 'react';
import { PlaceFilters } from './PlaceList/PlaceFilters';
import { PlaceResults } from './PlaceList/PlaceResults';
import { PlannedTimeBar } from './common/PlannedTimeBar';
import { SearchPointGate } from './common/SearchPointGate';

export function PlaceListScreen(): ReactElement {
  return (
    <>
      <PlannedTimeBar />
      <SearchPointGate>
        {point => (
          <>
            <PlaceFilters />
            <PlaceResults point={point} />
          </>
        )}
      </SearchPointGate>
    </>
  );
}
