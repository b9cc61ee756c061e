import { getBearingDegrees, getCompassPoint, getDistanceMeters } from './geometry'

const origin = { lat: 46, lon: 12 }

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceMeters(origin, { lat: 47, lon: 12 })).toBeCloseTo(111_195, 0)
})

test.each([
  [{ lat: 46.01, lon: 12 }, 'n'],
  [{ lat: 46.01, lon: 11.9999 }, 'n'],
  [{ lat: 46, lon: 12.01 }, 'e'],
  [{ lat: 45.99, lon: 11.986 }, 'sw']
])('%j lies %s of the origin', (position, compassPoint) => {
  expect(getCompassPoint(getBearingDegrees(origin, position))).toBe(compassPoint)
})
