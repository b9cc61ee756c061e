import fc from 'fast-check'

import { clusterMarkers } from './clusters'
import { doBoxesOverlap, isPointInBox } from './labels'
import { layOutScene } from './scene'

const CAMERA = { lat: 46.5, lon: 12.04, zoom: 14 }
const CONTROL_BOX = { left: 330, top: 190, width: 48, height: 200 }

const createMarker = (id, overrides) => ({
  id,
  kind: 'member',
  name: id,
  detail: '5 min ago',
  ...overrides,
  position: { lat: 46.5, lon: 12.04, accuracy: null, at: 0, ...overrides?.position }
})

const layOut = (markers, camera = CAMERA) =>
  layOutScene({
    viewport: { camera, width: 390, height: 400 },
    clusters: clusterMarkers(markers, camera.zoom),
    ownMarker: createMarker('own', { kind: 'own', detail: undefined, position: { lat: 46.495, lon: 12.035 } }),
    obstacles: [CONTROL_BOX],
    fontScale: 1,
    texts: { formatAxis: (degrees) => degrees.toFixed(2), formatDistance: (meters) => `${meters} m` }
  })

const markerLists = fc
  .array(
    fc.record({
      name: fc.string({ minLength: 1, maxLength: 24 }),
      position: fc.record({
        lat: fc.integer({ min: 46_485, max: 46_515 }).map((value) => value / 1000),
        lon: fc.integer({ min: 12_020, max: 12_060 }).map((value) => value / 1000)
      })
    }),
    { maxLength: 250, size: 'max' }
  )
  .map((markers) => markers.map((overrides, index) => createMarker(`marker${index}`, overrides)))

const hasOverlap = (boxes) =>
  boxes.some((box, index) => boxes.slice(0, index).some((other) => doBoxesOverlap(box, other)))
const getBox = (item) => item.box

describe('clusterMarkers', () => {
  it('puts every marker in exactly one cluster', () => {
    fc.assert(
      fc.property(markerLists, (markers) => {
        const clusteredIds = clusterMarkers(markers, 13).flatMap((cluster) => cluster.markers.map(({ id }) => id))
        expect(clusteredIds.sort()).toEqual(markers.map(({ id }) => id).sort())
      }),
      { seed: 1, numRuns: 30 }
    )
  })

  it.each([
    [13, 1],
    [17, 2]
  ])('shows two members 150 m apart at zoom %d as %d symbols', (zoom, expectedCount) => {
    const markers = [createMarker('Lena'), createMarker('Inés', { position: { lon: 12.042 } })]

    expect(clusterMarkers(markers, zoom)).toHaveLength(expectedCount)
  })
})

describe('layOutScene', () => {
  it('lets no symbol or text overlap another', () => {
    fc.assert(
      fc.property(markerLists, (markers) => {
        const { symbols, labels, annotations } = layOut(markers)
        return !hasOverlap([...symbols, ...labels, ...annotations].map(getBox))
      }),
      { seed: 1, numRuns: 50 }
    )
  })

  it('keeps text off the controls', () => {
    fc.assert(
      fc.property(markerLists, (markers) => {
        const { labels, annotations } = layOut(markers)
        return [...labels, ...annotations].every(({ box }) => !doBoxesOverlap(box, CONTROL_BOX))
      }),
      { seed: 1, numRuns: 50 }
    )
  })

  it('labels a cluster with its names and its oldest age', () => {
    const { labels } = layOut([
      createMarker('Lena', { detail: '2 min ago', position: { at: 2000 } }),
      createMarker('Inés', { detail: '3 min ago', position: { at: 1000 } })
    ])

    expect(labels.at(-1)).toMatchObject({ title: 'Lena, Inés', detail: '3 min ago' })
  })

  it('moves the label of a marker at the lower edge above it', () => {
    const { labels, symbols } = layOut([createMarker('Lena', { position: { lat: 46.4897, lon: 12.044 } })])

    expect(labels.at(-1).box.top).toBeLessThan(symbols[0].box.top)
  })

  it('shows the own dot as a badge on a member who stands next to the user', () => {
    const { own, symbols } = layOut([createMarker('Lena', { position: { lat: 46.495, lon: 12.0351 } })])

    expect(isPointInBox(symbols[0].point, own.box)).toBe(false)
  })

  it('leaves out markers beyond the viewport', () => {
    expect(layOut([createMarker('Lena', { position: { lon: 13 } })]).symbols).toEqual([])
  })

  it('draws the accuracy of a coarse position to scale', () => {
    const { symbols } = layOut([createMarker('Lena', { position: { accuracy: 730 } })])

    expect(symbols[0].accuracyRadius).toBeCloseTo(111, 0)
  })
})
