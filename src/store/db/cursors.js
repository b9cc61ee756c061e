/** How far the group's server log has been stored, or null before the first fetch. */
export async function readCursor(query, groupId) {
  const [row] = await query('SELECT * FROM cursors WHERE group_id = ?', [groupId])
  return row ? { logEpoch: row.log_epoch, sequence: row.sequence, historySequence: row.history_sequence } : null
}

export const saveCursor = (query, groupId, { logEpoch, sequence, historySequence }) =>
  query('INSERT OR REPLACE INTO cursors (group_id, log_epoch, sequence, history_sequence) VALUES (?, ?, ?, ?)', [
    groupId,
    logEpoch,
    sequence,
    historySequence
  ])
