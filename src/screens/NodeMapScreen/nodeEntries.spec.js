import { HOUR_MS } from '../../tools/durations'

import { getSignalLevel, listNodeEntries } from './nodeEntries'

const NOW = 10 * HOUR_MS

const createNode = (overrides) => ({ nodeNumber: 1, shortName: 'LENA', position: null, lastHeardAt: NOW, ...overrides })
const listEntries = (...nodes) =>
  listNodeEntries({ nodes: nodes.map(createNode), ownPosition: { lat: 46.5, lon: 12 }, now: NOW })

describe('listNodeEntries', () => {
  it('orders by distance, with nodes that have no position last', () => {
    const entries = listEntries(
      { shortName: 'NONE' },
      { shortName: 'FAR', position: { lat: 46.6, lon: 12 } },
      { shortName: 'NEAR', position: { lat: 46.51, lon: 12 } }
    )

    expect(entries.map((entry) => entry.shortName)).toEqual(['NEAR', 'FAR', 'NONE'])
  })

  it.each([null, '', '  '])('names a node with the short name %p after its number', (shortName) => {
    expect(listEntries({ nodeNumber: 0x0a12c41e, shortName })[0]).toMatchObject({ id: '!0a12c41e', shortName: 'C41E' })
  })

  it.each([
    [NOW - HOUR_MS, false],
    [NOW - 3 * HOUR_MS, true],
    [null, true]
  ])('sets isOld for a node last heard at %p to %p', (lastHeardAt, expected) => {
    expect(listEntries({ lastHeardAt })[0].isOld).toBe(expected)
  })
})

describe('getSignalLevel', () => {
  it.each([
    [9.5, 4],
    [0, 3],
    [-3.5, 2],
    [-14, 1],
    [null, 0]
  ])('maps an SNR of %p to %d bars', (snr, expectedLevel) => {
    expect(getSignalLevel(snr)).toBe(expectedLevel)
  })
})
