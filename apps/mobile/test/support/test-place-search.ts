import type { PlaceSearch } from '../../src/services/place-search';

export function createTestPlaceSearch(): jest.Mocked<PlaceSearch> {
  return { searchPlaces: jest.fn().mockResolvedValue({ status: 'found', places: [] }) };
}
