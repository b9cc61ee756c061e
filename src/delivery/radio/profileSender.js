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

export const createMemberRecord = (member) => ({
  type: member.hasLeft ? 'departure' : 'profile',
  payload: createMemberPayload(member)
})

/** Returns a function that queues this phone's profile or departure when its row says that the radio lacks it. */
export function createProfileSender({ platform: { crypto }, store }, queue, group) {
  const getSelf = () => selectOwnMember(store.getState(), group.id)

  function prepare(isDeparture) {
    const self = getSelf()
    if (!self?.needsRadio || self.hasLeft !== isDeparture) return null
    const markSent = ({ profileAt }) => profileAt === self.profileAt && { needsRadio: false }
    return {
      port: 'private',
      payload: encodeFrame(group.memberId, [createMemberRecord(self)]),
      wantAck: true,
      onSent: () =>
        store.dispatch(updateGroup(group.id, (transaction) => updateMember(transaction, self.memberId, markSent)))
    }
  }

  return function queueProfile() {
    const self = getSelf()
    if (!self?.needsRadio) return
    const isDeparture = self.hasLeft
    const key = `${isDeparture ? 'departure' : 'profile'}:${group.id}`
    if (queue.has(key)) return
    queue.add(
      {
        key,
        groupId: group.id,
        // A departure waits behind the queued messages, which leaving deletes.
        priority: isDeparture ? PRIORITIES.message : PRIORITIES.receipt,
        prepare: () => prepare(isDeparture),
        onFinished: queueProfile
      },
      isDeparture ? DEPARTURE_DELAY_MS : getRandomDelay(crypto, PROFILE_DELAY)
    )
  }
}
