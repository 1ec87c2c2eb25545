import type { ReactElement } from 'react';
import { PlaceFilters } from './PlaceList/PlaceFilters';
import { PlaceResults } from './PlaceList/PlaceResults';
import { PlannedTimeBar } from './shared/PlannedTimeBar';
import { SearchPointGate } from './shared/SearchPointGate';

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
