import { HOUR_MS } from '../../tools/durations'
import { compareByDistance, getOffset } from '../../ui/map/panel/offsets'

// The firmware counts a node as online for this long.
const OLD_NODE_AGE_MS = 2 * HOUR_MS

// The lowest SNR, in dB, for four, three and two bars. LONG_FAST decodes down to about -17.5 dB.
const SNR_THRESHOLDS = [5, 0, -10]

export function getSignalLevel(snr) {
  if (snr === null) return 0
  return 1 + SNR_THRESHOLDS.filter((threshold) => snr >= threshold).length
}

/** One entry for each of `nodes`, nearest first. Nodes with no distance follow in their given order. */
export function listNodeEntries({ nodes, ownPosition, now }) {
  return nodes
    .map((node) => {
      const hexNumber = node.nodeNumber.toString(16).padStart(8, '0')
      return {
        id: `!${hexNumber}`,
        node,
        shortName: node.shortName?.trim() || hexNumber.slice(-4).toUpperCase(),
        offset: getOffset(ownPosition, node.position),
        isOld: now - (node.lastHeardAt ?? 0) > OLD_NODE_AGE_MS
      }
    })
    .sort(compareByDistance)
}
