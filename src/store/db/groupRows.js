import { GROUP_TABLES } from './schema'

export async function deleteGroupRows(query, groupId) {
  for (const table of GROUP_TABLES) await query(`DELETE FROM ${table} WHERE group_id = ?`, [groupId])
}
