import { selectGroupConnectivity } from '../../store/connectivity'
import { selectOwnMember, updateMember } from '../../store/members'
import { updateGroup } from '../../store/messages'
import { cancelSos, selectSosSession } from '../../store/sos'
import { SECOND_MS, toEpochSeconds } from '../../tools/durations'
import { withTimeout } from '../../tools/timer'

const DEPARTURE_TIMEOUT_MS = 15 * SECOND_MS

/** A time in whole seconds that is later than the member's last profile, whatever the clock has done since. */
export const getNextProfileTime = (member, now) =>
  Math.max(toEpochSeconds(now) * SECOND_MS, (member.profileAt ?? 0) + SECOND_MS)

/** Whether a route has taken the departure, and whether an available one still has to. */
function selectDepartureProgress(state, groupId) {
  const { internet, radio } = selectGroupConnectivity(state, groupId)
  const { needsUpload = true, needsRadio = true } = selectOwnMember(state, groupId) ?? {}
  return { isSent: !needsUpload || !needsRadio, isWaiting: (internet && needsUpload) || (radio && needsRadio) }
}

/**
 * Cancels this phone's SOS in the group and sends its departure by the available routes. Each route sends
 * the departure after the messages that are queued for it. Returns whether a route has taken it.
 */
export async function announceDeparture({ platform, store }, groupId) {
  const getProgress = () => selectDepartureProgress(store.getState(), groupId)
  try {
    if (selectSosSession(store.getState())?.groupId === groupId) await store.dispatch(cancelSos())
    await store.dispatch(
      updateGroup(groupId, (transaction) =>
        updateMember(transaction, transaction.group.memberId, (self) => ({
          hasLeft: true,
          profileAt: getNextProfileTime(self, transaction.now),
          needsUpload: true,
          needsRadio: true
        }))
      )
    )
  } catch {
    // With a full disk nothing can be queued, and deleting data is what frees the disk.
    return false
  }

  let unsubscribe
  const isSettled = new Promise((resolve) => {
    const checkProgress = () => !getProgress().isWaiting && resolve()
    unsubscribe = store.subscribe(checkProgress)
    checkProgress()
  })
  await Promise.allSettled([withTimeout(platform.clock, isSettled, DEPARTURE_TIMEOUT_MS)])
  unsubscribe()
  return getProgress().isSent
}
