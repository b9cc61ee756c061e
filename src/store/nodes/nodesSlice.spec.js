import { MAX_NODE_COUNT, nodesReducer, nodesReported, selectNodes } from './nodesSlice'

const PRECISE_POSITION = { lat: 46.5, lon: 12.04, altitude: 2400, accuracy: 5, at: 2000 }

const createNode = (overrides) => ({
  nodeNumber: 1,
  longName: 'Lena',
  shortName: 'LENA',
  position: PRECISE_POSITION,
  snr: 9.5,
  rssi: -78,
  hopCount: 0,
  lastHeardAt: 2000,
  ...overrides
})

const reportNodes = (nodes) => selectNodes({ nodes: nodesReducer(undefined, nodesReported(nodes)) })
const reportAgain = (overrides) => reportNodes([createNode(), createNode(overrides)])[0]

describe('nodesReported', () => {
  it('takes the signal of a newer report', () => {
    expect(reportAgain({ snr: -3, rssi: -110, lastHeardAt: 3000 })).toMatchObject({ snr: -3, rssi: -110 })
  })

  it('ignores the signal of an older report', () => {
    expect(reportAgain({ snr: -3, lastHeardAt: 1000 })).toMatchObject({ snr: 9.5, lastHeardAt: 2000 })
  })

  it('keeps the values that a report lacks', () => {
    expect(reportAgain({ longName: null, shortName: null, position: null, rssi: null })).toEqual(createNode())
  })

  it('keeps a position when a newer report carries an older one', () => {
    const position = { ...PRECISE_POSITION, lat: 46.6, at: 1000 }

    expect(reportAgain({ position, lastHeardAt: 3000 }).position).toEqual(PRECISE_POSITION)
  })

  it('keeps a precise position when a coarse one contains it', () => {
    const position = { ...PRECISE_POSITION, lat: 46.51, accuracy: 2900, at: 3000 }

    expect(reportAgain({ position, lastHeardAt: 3000 }).position).toEqual(PRECISE_POSITION)
  })

  it('evicts the least recently heard node beyond MAX_NODE_COUNT', () => {
    const nodes = Array.from({ length: MAX_NODE_COUNT + 1 }, (_, index) =>
      createNode({ nodeNumber: index, lastHeardAt: index })
    )

    expect(reportNodes(nodes)).toEqual(nodes.slice(1).reverse())
  })
})
