import { createMemberPayload } from '../../protocol/payload'
import { encodeFrame } from '../../protocol/radioFrames'
import { selectOwnMember, updateMember } from '../../store/members'
import { updateGroup } from '../../store/messages'
import { SECOND_MS } from '../../tools/durations'
import { getRandomDelay } from '../../tools/random'
import { PRIORITIES } from './transmitQueue'

// Every member answers a newcomer with its own profile.
const PROFILE_DELAY = { minMs: SECOND_MS, maxMs: 8 * SECOND_MS }
// Long enough for an SOS cancel that was composed just before to enter the queue.
const DEPARTURE_DELAY_MS = SECOND_MS / 2
// A neighbour that relays nothing never causes an acknowledgement.
const MAX_ATTEMPT_COUNT = 3

export const createMemberRecord = (member) => ({
  type: member.hasLeft ? 'departure' : 'profile',
  payload: createMemberPayload(member)
})

/**
 * Sends this phone's profile or departure while its row says that the radio lacks it. An attempt that the mesh
 * does not acknowledge is repeated when some node is heard.
 */
export function createProfileSender({ platform: { crypto }, store }, queue, group) {
  // The unconfirmed attempts for the row's current `profileAt`.
  let attempts = { profileAt: null, count: 0, isSettled: true }

  const getSelf = () => selectOwnMember(store.getState(), group.id)
  const getAttemptCount = (self) => (attempts.profileAt === self.profileAt ? attempts.count : 0)

  async function recordAttempt(self, acknowledgement) {
    const ownAttempts = { profileAt: self.profileAt, count: getAttemptCount(self) + 1, isSettled: false }
    attempts = ownAttempts
    const isAcknowledged = await acknowledgement
    ownAttempts.isSettled = true
    if (!isAcknowledged) return

    const markSent = ({ profileAt }) => profileAt === self.profileAt && { needsRadio: false }
    await store.dispatch(updateGroup(group.id, (transaction) => updateMember(transaction, self.memberId, markSent)))
    ownAttempts.count = 0
  }

  function prepare(isDeparture) {
    const self = getSelf()
    if (!self?.needsRadio || self.hasLeft !== isDeparture) return null
    return {
      port: 'private',
      payload: encodeFrame(group.memberId, [createMemberRecord(self)]),
      wantAck: true,
      onSent: ({ acknowledgement }) => void recordAttempt(self, acknowledgement).catch(console.warn)
    }
  }

  function queueProfile(maxAttemptCount) {
    const self = getSelf()
    if (!self?.needsRadio || getAttemptCount(self) >= maxAttemptCount) return
    const isDeparture = self.hasLeft
    const key = `${isDeparture ? 'departure' : 'profile'}:${group.id}`
    if (queue.has(key)) return
    // A departure waits behind the queued messages, which leaving deletes.
    const priority = isDeparture ? PRIORITIES.message : PRIORITIES.receipt
    const job = { key, groupId: group.id, priority, prepare: () => prepare(isDeparture), onFinished: update }
    queue.add(job, isDeparture ? DEPARTURE_DELAY_MS : getRandomDelay(crypto, PROFILE_DELAY))
  }

  const update = () => queueProfile(1)

  return { update, handleNodeHeard: () => attempts.isSettled && queueProfile(MAX_ATTEMPT_COUNT) }
}
