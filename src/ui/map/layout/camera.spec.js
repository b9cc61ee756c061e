import fc from 'fast-check'

import { getDistanceMeters } from '../../../tools/geometry'

import {
  fitCamera,
  getBounds,
  getCameraForBounds,
  getMetersPerDp,
  MAX_ZOOM,
  panCamera,
  projectPosition,
  unprojectPoint,
  zoomCamera
} from './camera'

const SIZE = { width: 390, height: 400 }
const CAMERA = { lat: 46.5, lon: 12.04, zoom: 14 }
const VIEWPORT = { ...SIZE, camera: CAMERA }
const FIT_OPTIONS = { ...SIZE, padding: { left: 20, right: 80, top: 30, bottom: 60 }, maxZoom: 16 }

describe('projectPosition', () => {
  it('puts north up and east to the right', () => {
    const point = projectPosition(VIEWPORT, { lat: 46.51, lon: 12.05 })

    expect(point.x).toBeGreaterThan(SIZE.width / 2)
    expect(point.y).toBeLessThan(SIZE.height / 2)
  })

  it('is the inverse of unprojectPoint', () => {
    const point = projectPosition(VIEWPORT, unprojectPoint(VIEWPORT, { x: 12, y: 345 }))

    expect(point).toEqual({ x: expect.closeTo(12), y: expect.closeTo(345) })
  })

  it('returns a finite point for a pole', () => {
    expect(Number.isFinite(projectPosition(VIEWPORT, { lat: 90, lon: 0 }).y)).toBe(true)
  })
})

describe('getMetersPerDp', () => {
  it('agrees with the haversine distance to within 0.5%', () => {
    const distanceMeters = getDistanceMeters(CAMERA, unprojectPoint(VIEWPORT, { x: 195 + 60, y: 200 + 80 }))

    expect(distanceMeters / (100 * getMetersPerDp(CAMERA))).toBeCloseTo(1, 2)
  })
})

describe('panCamera', () => {
  it('moves the content by the offset', () => {
    const camera = panCamera(CAMERA, { x: 30, y: -50 })

    expect(projectPosition({ ...SIZE, camera }, CAMERA)).toEqual({ x: expect.closeTo(225), y: expect.closeTo(150) })
  })
})

describe('zoomCamera', () => {
  it('keeps the position under the focal point', () => {
    const position = unprojectPoint(VIEWPORT, { x: 40, y: 300 })

    const camera = zoomCamera(VIEWPORT, 1.5, { x: 40, y: 300 })

    expect(projectPosition({ ...SIZE, camera }, position)).toEqual({ x: expect.closeTo(40), y: expect.closeTo(300) })
  })

  it('stops at MAX_ZOOM', () => {
    expect(zoomCamera(VIEWPORT, 20, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM)
  })
})

describe('fitCamera', () => {
  it('shows every position inside the padding', () => {
    const position = fc.record({
      lat: fc.double({ min: 36, max: 48, noNaN: true }),
      lon: fc.double({ min: 6, max: 19, noNaN: true })
    })
    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (positions) => {
        const viewport = { ...SIZE, camera: fitCamera(positions, FIT_OPTIONS) }
        const points = positions.map((shownPosition) => projectPosition(viewport, shownPosition))
        return points.every(({ x, y }) => x > 19.9 && x < 310.1 && y > 29.9 && y < 340.1)
      }),
      { seed: 1 }
    )
  })

  it('uses maxZoom for a single position', () => {
    expect(fitCamera([CAMERA], FIT_OPTIONS).zoom).toBe(16)
  })

  it('treats positions on both sides of the antimeridian as neighbours', () => {
    const positions = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon }))

    expect(fitCamera(positions, FIT_OPTIONS).zoom).toBeGreaterThan(13)
  })
})

describe('getCameraForBounds', () => {
  it('is the inverse of getBounds', () => {
    expect(getCameraForBounds(getBounds(VIEWPORT), SIZE.width)).toEqual({
      lat: expect.closeTo(46.5, 6),
      lon: expect.closeTo(12.04, 6),
      zoom: expect.closeTo(14, 6)
    })
  })
})
