import { listInitialPositions } from './framing'

const OWN_POSITION = { lat: 46.5, lon: 12.04 }
const NEARBY = { id: 'nearby', kind: 'member', position: { lat: 46.51, lon: 12.05 } }
const AT_HOME = { id: 'atHome', kind: 'member', position: { lat: 41.9, lon: 12.5 } }

const listPositions = (markers, selectedId) => listInitialPositions({ markers, ownPosition: OWN_POSITION, selectedId })

describe('listInitialPositions', () => {
  it('leaves out a distant marker when others are nearby', () => {
    expect(listPositions([NEARBY, AT_HOME])).toEqual([OWN_POSITION, NEARBY.position])
  })

  it('includes distant markers when none is nearby', () => {
    expect(listPositions([AT_HOME])).toEqual([OWN_POSITION, AT_HOME.position])
  })

  it('includes an SOS at any distance', () => {
    expect(listPositions([NEARBY, { ...AT_HOME, kind: 'sos' }])).toContain(AT_HOME.position)
  })

  it('frames a distant selected marker alone', () => {
    expect(listPositions([NEARBY, AT_HOME], 'atHome')).toEqual([AT_HOME.position])
  })

  it('is empty when no position is known', () => {
    expect(listInitialPositions({ markers: [], ownPosition: null })).toEqual([])
  })
})
