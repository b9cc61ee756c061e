import { toBounds, toRegion } from './regions'

describe('toBounds', () => {
  it('is the inverse of toRegion', () => {
    const bounds = { north: 46.5, west: 12, south: 46.25, east: 12.5 }

    expect(toBounds(toRegion(bounds))).toEqual(bounds)
  })

  it('keeps east greater than west across the antimeridian', () => {
    const region = { latitude: 0, longitude: 180, latitudeDelta: 2, longitudeDelta: -358 }

    expect(toBounds(region)).toEqual({ north: 1, west: 179, south: -1, east: 181 })
  })
})
