import { getCellCoverage, listViewedQuadkeys } from './cells'

const createViewport = (camera) => ({ width: 390, height: 400, camera: { lat: 46.5, lon: 12.04, zoom: 14, ...camera } })
const VIEWED_QUADKEYS = listViewedQuadkeys(createViewport())

describe('listViewedQuadkeys', () => {
  it('names the tile at column 3 and row 5 of level 3 with the prefix 213', () => {
    expect(listViewedQuadkeys(createViewport({ lat: -50, lon: -20 }))[0]).toMatch(/^213[0-3]{11}$/)
  })

  it('records nothing for an overview', () => {
    expect(listViewedQuadkeys(createViewport({ zoom: 9 }))).toEqual([])
  })
})

describe('getCellCoverage', () => {
  it('has no unviewed cell in a recorded view', () => {
    expect(getCellCoverage(createViewport(), VIEWED_QUADKEYS)).toEqual({ unviewedCells: [], hasViewedCell: true })
  })

  it('has no viewed cell in another valley', () => {
    expect(getCellCoverage(createViewport({ lon: 11.5 }), VIEWED_QUADKEYS).hasViewedCell).toBe(false)
  })

  it('covers only the new ground after a pan to the east', () => {
    const { unviewedCells } = getCellCoverage(createViewport({ lon: 12.07 }), VIEWED_QUADKEYS)

    expect(Math.min(...unviewedCells.map((cell) => cell.west))).toBeCloseTo(12.063, 3)
  })

  it('finds the viewed area from an overview', () => {
    expect(getCellCoverage(createViewport({ zoom: 6 }), VIEWED_QUADKEYS).hasViewedCell).toBe(true)
  })

  it.each([3, 6.9, 10, 13.9, 19])('returns at most 25 cells at zoom %d', (zoom) => {
    expect(getCellCoverage(createViewport({ zoom }), []).unviewedCells.length).toBeLessThanOrEqual(25)
  })
})
