import { getDistanceMeters } from '../../../tools/geometry'

import { MAX_ZOOM, MIN_ZOOM, unprojectPoint } from './camera'
import { floorToRoundNumber, getDistanceRings, getGrid, getScale } from './grid'

const createViewport = (zoom) => ({ width: 390, height: 400, camera: { lat: 46.5, lon: 12.04, zoom } })
const ZOOMS = Array.from({ length: MAX_ZOOM - MIN_ZOOM + 1 }, (_, index) => MIN_ZOOM + index)

describe('floorToRoundNumber', () => {
  it.each([
    [1, 1],
    [199, 100],
    [200, 200],
    [4999, 2000],
    [0.07, 0.05]
  ])('rounds %d down to %d', (value, expected) => {
    expect(floorToRoundNumber(value)).toBeCloseTo(expected, 10)
  })
})

describe('getGrid', () => {
  it.each(ZOOMS)('labels each major line with the coordinate under it at zoom %d', (zoom) => {
    const viewport = createViewport(zoom)
    const { meridians, parallels, decimalCount } = getGrid(viewport)
    const meridian = meridians.find((line) => line.isMajor)
    const parallel = parallels.find((line) => line.isMajor)

    expect(unprojectPoint(viewport, { x: meridian.x, y: parallel.y })).toEqual({
      lat: expect.closeTo(Number(parallel.degrees.toFixed(decimalCount)), 8),
      lon: expect.closeTo(Number(meridian.degrees.toFixed(decimalCount)), 8)
    })
  })

  it('has at most 25 meridians at any zoom', () => {
    expect(Math.max(...ZOOMS.map((zoom) => getGrid(createViewport(zoom)).meridians.length))).toBeLessThanOrEqual(25)
  })
})

describe('getScale', () => {
  it('returns the longest round distance that fits', () => {
    expect(getScale(createViewport(14).camera, 72)).toEqual({ meters: 200, length: expect.closeTo(30.4, 1) })
  })
})

describe('getDistanceRings', () => {
  it('draws each ring at its stated distance', () => {
    const viewport = createViewport(13)
    const outerRing = getDistanceRings(viewport, viewport.camera).at(-1)

    const position = unprojectPoint(viewport, { x: 195, y: 200 - outerRing.radius })

    expect(getDistanceMeters(viewport.camera, position) / outerRing.meters).toBeCloseTo(1, 2)
  })

  it('returns no ring at a scale where the projection would distort it', () => {
    const viewport = createViewport(5)

    expect(getDistanceRings(viewport, viewport.camera)).toEqual([])
  })
})
