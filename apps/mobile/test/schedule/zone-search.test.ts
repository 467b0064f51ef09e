import { listSuggestedZones, searchZones } from '../../src/features/schedule/zone-search';

test('finds a city that is not part of a zone name', () => {
  expect(searchZones('mumbai')).toEqual([{ timeZone: 'Asia/Kolkata', city: 'Mumbai', country: 'India' }]);
});

test('finds a zone by country', () => {
  expect(searchZones('Japan')).toEqual([{ timeZone: 'Asia/Tokyo', city: 'Tokyo', country: 'Japan' }]);
});

test('finds a zone by a country alias', () => {
  expect(searchZones('Scotland').map((zone) => zone.timeZone)).toEqual(['Europe/London']);
});

test('ignores accents, case and surrounding spaces', () => {
  expect(searchZones(' SÃO PAULO ').map((zone) => zone.timeZone)).toEqual(['America/Sao_Paulo']);
});

test('lists a leading zone first and once', () => {
  const timeZones = listSuggestedZones(['Asia/Tokyo', 'Asia/Tokyo']).map((zone) => zone.timeZone);

  expect(timeZones.lastIndexOf('Asia/Tokyo')).toBe(0);
});

test('omits a suggested zone that the phone does not know', () => {
  const timeZones = listSuggestedZones(['Europe/Atlantis']).map((zone) => zone.timeZone);

  expect(timeZones).not.toContain('Europe/Atlantis');
});
