// Changes to one member, each inside a GroupTransaction (see updateGroup).
import { shouldReplacePosition } from '../../protocol/positions'
import { createUnknownMember } from '../../protocol/reach'
import { readMember, saveMember } from '../db/members'

/**
 * Merges `getChanges(member)` into a member's row, which it creates if necessary; a falsy result changes nothing.
 * Returns whether the member was unknown.
 */
export async function updateMember(transaction, memberId, getChanges) {
  const { query, group, now } = transaction
  const storedMember = await readMember(query, group.id, memberId)
  const member = storedMember ?? {
    ...createUnknownMember(memberId),
    groupId: group.id,
    joinedAt: now,
    firstSeenAt: now,
    profileAt: null,
    needsUpload: false,
    needsRadio: false
  }
  const changes = getChanges(member, { isNew: storedMember === null })
  if (!changes) return false
  await saveMember(query, { ...member, ...changes })
  transaction.hasMemberChanges = true
  return storedMember === null
}

/** The changes that record `position`, which may be null, unless the member has a better one. */
export function getPositionChanges(member, position, { route, now }) {
  if (!position) return {}
  // A time in the future would keep every later position out.
  const lastPosition = { ...position, at: Math.min(position.at, now), route }
  return shouldReplacePosition(member.lastPosition, lastPosition) ? { lastPosition } : {}
}

export const getHeardChanges = (member, heardAt, now) => ({
  lastHeardAt: Math.max(member.lastHeardAt ?? 0, Math.min(heardAt, now))
})
