import type { Place, PlaceSearch } from '@advent/mobile/src/services/place-search';
import { isPermissionDenied } from './browser-permissions';

const SAMPLE_PLACES: Place[] = [
  { address: 'Ice Rink, Strand, London, United Kingdom', lat: 51.511, lng: -0.1171 },
  { address: 'Ice Rink, George Street, Edinburgh, United Kingdom', lat: 55.9525, lng: -3.2036 },
  { address: 'Christmas Market, Gendarmenmarkt, Berlin, Germany', lat: 52.5137, lng: 13.3927 },
  { address: 'Praça do Comércio, Lisbon, Portugal', lat: 38.7076, lng: -9.1365 },
];

/** Searching for this text simulates an unreachable geocoder. */
const FAILING_QUERY = 'Atlantis';

/** Browsers have no geocoder, so the preview searches a short list. */
export const browserPlaceSearch: PlaceSearch = {
  searchPlaces(query) {
    if (isPermissionDenied('location')) return Promise.resolve({ status: 'denied' });
    if (query === FAILING_QUERY) return Promise.reject(new Error('the geocoder is unreachable'));
    const places = SAMPLE_PLACES.filter(({ address }) => address.toLowerCase().includes(query.toLowerCase()));
    return Promise.resolve({ status: 'found', places });
  },
};
