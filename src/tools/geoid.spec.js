import { getGeoidHeightMeters } from './geoid'

// The expected heights come from the full EGM96 grid.
test.each([
  ['the Dolomites', { lat: 46.5, lon: 12.04 }, 50.1],
  ['Rome', { lat: 41.9, lon: 12.5 }, 48.5],
  ['Etna', { lat: 37.75, lon: 15 }, 42.1],
  ['Sydney', { lat: -33.9, lon: 151.2 }, 22.3]
])('the geoid height in %s is within 9 m', (_, position, expectedMeters) => {
  expect(Math.abs(getGeoidHeightMeters(position) - expectedMeters)).toBeLessThan(9)
})

test('the grid covers the poles and the antimeridian', () => {
  expect(getGeoidHeightMeters({ lat: 90, lon: 180 })).toBe(getGeoidHeightMeters({ lat: 90, lon: -180 }))
  expect(getGeoidHeightMeters({ lat: -90, lon: 180 })).not.toBeNaN()
})
