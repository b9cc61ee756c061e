const toMember = (row) => ({
  groupId: row.group_id,
  memberId: row.member_id,
  displayName: row.display_name,
  source: row.source,
  nodeNumber: row.node_number,
  region: row.region,
  preset: row.preset,
  joinedAt: row.joined_at,
  firstSeenAt: row.first_seen_at,
  profileAt: row.profile_at,
  hasLeft: row.has_left === 1,
  lastHeardAt: row.last_heard_at,
  lastPosition: JSON.parse(row.last_position),
  // Whether the member's profile or departure still has to leave by that route.
  needsUpload: row.needs_upload === 1,
  needsRadio: row.needs_radio === 1
})

export async function readMembers(query, groupId) {
  const rows = await query('SELECT * FROM members WHERE group_id = ? ORDER BY joined_at, member_id', [groupId])
  return rows.map(toMember)
}

export async function readMember(query, groupId, memberId) {
  const [row] = await query('SELECT * FROM members WHERE group_id = ? AND member_id = ?', [groupId, memberId])
  return row ? toMember(row) : null
}

export async function readMembersToUpload(query) {
  return (await query('SELECT * FROM members WHERE needs_upload = 1')).map(toMember)
}

export const saveMember = (query, member) =>
  query(
    `INSERT OR REPLACE INTO members (
       group_id, member_id, source, display_name, node_number, region, preset, joined_at, first_seen_at,
       profile_at, has_left, last_heard_at, last_position, needs_upload, needs_radio
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      member.groupId,
      member.memberId,
      member.source,
      member.displayName,
      member.nodeNumber,
      member.region,
      member.preset,
      member.joinedAt,
      member.firstSeenAt,
      member.profileAt,
      Number(member.hasLeft),
      member.lastHeardAt,
      member.lastPosition && JSON.stringify(member.lastPosition),
      Number(member.needsUpload),
      Number(member.needsRadio)
    ]
  )

/** Deletes a companion who has written nothing. */
export const deleteSilentCompanion = (query, groupId, memberId) =>
  query(
    `DELETE FROM members WHERE group_id = ? AND member_id = ? AND source = 'radio'
     AND NOT EXISTS (SELECT 1 FROM messages WHERE group_id = members.group_id AND sender_id = members.member_id)`,
    [groupId, memberId]
  )
