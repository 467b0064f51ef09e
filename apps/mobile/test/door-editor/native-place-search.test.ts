import { Platform } from 'react-native';
import { nativePlaceSearch } from '../../src/services/native/native-place-search';

jest.mock('expo-location', () => ({
  geocodeAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
const location = jest.requireMock('expo-location');

beforeEach(() => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.geocodeAsync.mockResolvedValue([{ latitude: 38.72, longitude: -9.14 }]);
  location.reverseGeocodeAsync.mockResolvedValue([{ name: 'Lisbon', city: 'Lisbon', country: 'Portugal' }]);
});

test('labels coordinates with their address, without repeated parts', async () => {
  const result = await nativePlaceSearch.searchPlaces('lisbon');

  expect(result).toEqual({
    status: 'found',
    places: [{ address: 'Lisbon, Portugal', lat: 38.72, lng: -9.14 }],
  });
});

test('labels coordinates with the query when they have no address', async () => {
  location.reverseGeocodeAsync.mockResolvedValue([]);

  const result = await nativePlaceSearch.searchPlaces('lisbon');

  expect(result).toMatchObject({ places: [{ address: 'lisbon' }] });
});

test('depends on the location permission on Android only', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  const { status } = await nativePlaceSearch.searchPlaces('lisbon');

  expect(status).toBe(Platform.OS === 'android' ? 'denied' : 'found');
});
