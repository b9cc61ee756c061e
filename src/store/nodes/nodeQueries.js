import { MAX_NODE_COUNT } from './nodesSlice'

export async function readNodes(query) {
  const rows = await query('SELECT * FROM nodes')
  return rows.map((row) => ({
    nodeNumber: row.node_number,
    longName: row.long_name,
    shortName: row.short_name,
    position: JSON.parse(row.position),
    snr: row.snr,
    rssi: row.rssi,
    hopCount: row.hop_count,
    lastHeardAt: row.last_heard_at
  }))
}

/** Writes `nodes` and deletes the least recently heard rows beyond MAX_NODE_COUNT. */
export async function writeNodes(query, nodes) {
  for (const node of nodes) {
    await query(
      `INSERT OR REPLACE INTO nodes (node_number, long_name, short_name, position, snr, rssi, hop_count, last_heard_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        node.nodeNumber,
        node.longName,
        node.shortName,
        node.position && JSON.stringify(node.position),
        node.snr,
        node.rssi,
        node.hopCount,
        node.lastHeardAt
      ]
    )
  }
  await query(
    `DELETE FROM nodes WHERE node_number IN (
       SELECT node_number FROM nodes ORDER BY last_heard_at DESC, node_number LIMIT -1 OFFSET ?
     )`,
    [MAX_NODE_COUNT]
  )
}
