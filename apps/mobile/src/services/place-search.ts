export interface Place {
  address: string;
  lat: number;
  lng: number;
}

export type PlaceSearchResult = { status: 'found'; places: Place[] } | { status: 'denied' };

export interface PlaceSearch {
  /** Rejects when the geocoder is unreachable or missing. */
  searchPlaces: (query: string) => Promise<PlaceSearchResult>;
}
