import { shouldReplacePosition } from '../../protocol/positions'

/** Combines two reports of one node. Either may be the newer one, and either may lack fields. */
export function mergeNode(current, candidate) {
  if (!current) return candidate

  const isCandidateNewer = (candidate.lastHeardAt ?? 0) >= (current.lastHeardAt ?? 0)
  const [newer, older] = isCandidateNewer ? [candidate, current] : [current, candidate]
  const isPositionReplaced = candidate.position && shouldReplacePosition(current.position, candidate.position)

  return {
    nodeNumber: current.nodeNumber,
    longName: newer.longName ?? older.longName,
    shortName: newer.shortName ?? older.shortName,
    position: isPositionReplaced ? candidate.position : current.position,
    snr: newer.snr ?? older.snr,
    // The tracker's node database has no RSSI, so a reconnection reports null for a known value.
    rssi: newer.rssi ?? older.rssi,
    hopCount: newer.hopCount ?? older.hopCount,
    lastHeardAt: newer.lastHeardAt
  }
}
