// Changes to one member, each inside a GroupTransaction (see updateGroup).
import { shouldReplacePosition } from '../../protocol/positions'
import { createUnknownMember } from '../../protocol/reach'
import { MINUTE_MS } from '../../tools/durations'
import { readMember, saveMember } from '../db/members'

// `lastHeardAt` is shown in minutes, so a smaller change is not worth a write.
const LAST_HEARD_RESOLUTION_MS = MINUTE_MS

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
  const isUnchanged = storedMember && Object.keys(changes || {}).every((field) => changes[field] === member[field])
  if (!changes || isUnchanged) return false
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

export function getHeardChanges(member, heardAt, now) {
  const lastHeardAt = Math.min(heardAt, now)
  return lastHeardAt - (member.lastHeardAt ?? 0) >= LAST_HEARD_RESOLUTION_MS ? { lastHeardAt } : {}
}
