import { formatUint32 } from '../../protocol/identifiers'
import { sanitizeReceivedName } from '../../protocol/names'
import { getPayloadPosition } from '../../protocol/payload'
import { deleteSilentCompanion, readMember } from '../../store/db/members'
import { getHeardChanges, getPositionChanges, updateMember } from '../../store/members'
import { SECOND_MS } from '../../tools/durations'

/** `updateMember` for another member. An app member met for the first time is sent our profile, by `route`. */
export async function updateOtherMember(transaction, memberId, route, getChanges) {
  const { query, group } = transaction
  if (memberId === group.memberId) return
  const wasUnknown = await updateMember(transaction, memberId, getChanges)
  if (wasUnknown && (await readMember(query, group.id, memberId)).source === 'app') {
    const queueChanges = route === 'radio' ? { needsRadio: true } : { needsUpload: true }
    await updateMember(transaction, group.memberId, (self, { isNew }) => !isNew && queueChanges)
  }
}

function getProfileChanges(member, payload, route) {
  const profileAt = payload.t * SECOND_MS
  const displayName = sanitizeReceivedName(payload.n)
  if (member.hasLeft || profileAt < member.profileAt) return null
  if (profileAt === member.profileAt) {
    // The radio copy of a profile can carry a shortened name.
    const isLonger = displayName?.length > (member.displayName?.length ?? 0)
    return { ...(isLonger && { displayName }), needsUpload: member.needsUpload && route === 'radio' }
  }
  return {
    source: 'app',
    displayName,
    profileAt,
    joinedAt: payload.j * SECOND_MS,
    nodeNumber: payload.nd ?? null,
    region: payload.rg ?? null,
    preset: payload.ps ?? null,
    needsUpload: route === 'radio'
  }
}

function getDepartureChanges(member, payload, route) {
  if (member.hasLeft) return { needsUpload: member.needsUpload && route === 'radio' }
  return { hasLeft: true, profileAt: payload.t * SECOND_MS, lastPosition: null, needsUpload: route === 'radio' }
}

/** A tracker can be heard before its owner's profile arrives, and is a companion until then. */
async function mergeTrackerIntoMember(transaction, payload) {
  const { query, group, now } = transaction
  const companion = await readMember(query, group.id, formatUint32(payload.nd))
  if (companion?.source !== 'radio') return
  await deleteSilentCompanion(query, group.id, companion.memberId)
  await updateMember(transaction, payload.m, (member) =>
    getPositionChanges(member, companion.lastPosition, { route: 'radio', now })
  )
}

/** Stores a profile, departure or position report. One that arrives by radio is queued for upload. */
export async function ingestControl(transaction, payload, { route }) {
  const { now } = transaction
  await updateOtherMember(transaction, payload.m, route, (member) => {
    const heardChanges = getHeardChanges(member, payload.t * SECOND_MS, now)
    if (payload.k === 'p') return { ...heardChanges, ...getProfileChanges(member, payload, route) }
    if (payload.k === 'd') return getDepartureChanges(member, payload, route)
    if (member.hasLeft) return null
    return { ...heardChanges, ...getPositionChanges(member, getPayloadPosition(payload), { route, now }) }
  })
  if (payload.nd !== undefined) await mergeTrackerIntoMember(transaction, payload)
}
