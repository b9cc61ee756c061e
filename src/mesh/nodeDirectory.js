import { shouldReplacePosition } from '../protocol/positions'
import { createEmitter } from '../tools/emitter'
import { toPosition, toTime } from './packets'

const UNKNOWN_NODE = {
  longName: null,
  shortName: null,
  position: null,
  snr: null,
  rssi: null,
  hopCount: null,
  lastHeardAt: null
}

/** The other nodes that the tracker knows, merged from its node database and from live packets. */
export function createNodeDirectory(clock) {
  const nodes = new Map()
  const emitter = createEmitter()

  function updateNode(nodeNumber, { user, position, heardAt, ...signal }) {
    const node = { ...UNKNOWN_NODE, ...nodes.get(nodeNumber), nodeNumber }
    node.longName = user?.longName || node.longName
    node.shortName = user?.shortName || node.shortName
    if (position && shouldReplacePosition(node.position, position)) node.position = position
    if ((heardAt ?? 0) >= (node.lastHeardAt ?? 0)) {
      node.lastHeardAt = heardAt
      node.snr = signal.snr ?? node.snr
      node.rssi = signal.rssi ?? node.rssi
      node.hopCount = signal.hopCount ?? node.hopCount
    }
    nodes.set(nodeNumber, node)
    emitter.emit(node)
  }

  function applyNodeInfo(nodeInfo) {
    const now = clock.now()
    updateNode(nodeInfo.num, {
      user: nodeInfo.user,
      position: toPosition(nodeInfo.position, { now, fallbackTime: null }),
      heardAt: toTime(nodeInfo.lastHeard, now),
      // The node database stores 0 for an unknown SNR, and no RSSI.
      snr: nodeInfo.snr || null,
      hopCount: nodeInfo.hopsAway
    })
  }

  function applyPacket({ from, position, receivedAt, snr, rssi, hopCount }, user) {
    updateNode(from, { user, position, heardAt: receivedAt, snr, rssi, hopCount })
  }

  return { applyNodeInfo, applyPacket, getNode: (nodeNumber) => nodes.get(nodeNumber), onNode: emitter.subscribe }
}
