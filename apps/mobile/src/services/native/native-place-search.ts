import {
  geocodeAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  type LocationGeocodedAddress,
  type LocationGeocodedLocation,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Place, PlaceSearch } from '../place-search';

// Each result costs one more request, and both platforms rate-limit their geocoder.
const MAX_RESULT_COUNT = 3;

/** Only Android provides `formattedAddress`. */
function formatAddress({ formattedAddress, name, city, country }: LocationGeocodedAddress): string {
  return formattedAddress ?? [...new Set([name, city, country])].filter(Boolean).join(', ');
}

async function describeLocation(
  { latitude, longitude }: LocationGeocodedLocation,
  query: string,
): Promise<Place> {
  const [address] = await reverseGeocodeAsync({ latitude, longitude });
  return { address: address ? formatAddress(address) : query, lat: latitude, lng: longitude };
}

export const nativePlaceSearch: PlaceSearch = {
  async searchPlaces(query) {
    // expo-location requires the permission for geocoding on Android only.
    if (Platform.OS === 'android') {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
    }
    const locations = (await geocodeAsync(query)).slice(0, MAX_RESULT_COUNT);
    const places = await Promise.all(locations.map((location) => describeLocation(location, query)));
    return { status: 'found', places };
  },
};
