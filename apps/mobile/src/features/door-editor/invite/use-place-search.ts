import { useRef, useState } from 'react';
import type { PlaceSearchResult } from '../../../services/place-search';
import { useServices } from '../../../services/use-services';

export type PlaceSearchState = PlaceSearchResult | { status: 'idle' | 'searching' | 'failed' };

interface PlaceSearchControls {
  searchState: PlaceSearchState;
  searchPlaces: (query: string) => Promise<void>;
  /** Clears the results, and discards those of a search in progress. */
  resetSearch: () => void;
}

export function usePlaceSearch(): PlaceSearchControls {
  const { placeSearch } = useServices();
  const [searchState, setSearchState] = useState<PlaceSearchState>({ status: 'idle' });
  const activeQuery = useRef<string>(null);

  async function searchPlaces(query: string): Promise<void> {
    activeQuery.current = query;
    setSearchState({ status: 'searching' });
    const result = await placeSearch.searchPlaces(query).catch(() => ({ status: 'failed' as const }));
    if (activeQuery.current === query) setSearchState(result);
  }

  function resetSearch(): void {
    activeQuery.current = null;
    setSearchState({ status: 'idle' });
  }

  return { searchState, searchPlaces, resetSearch };
}
