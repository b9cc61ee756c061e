import { selectIsForeground } from '../../store/app'
import { selectHasInternet } from '../../store/connectivity'
import { groupAdded, leaveGroup, selectGroups } from '../../store/groups'
import { selectOwnMember, updateMember } from '../../store/members'
import { updateGroup } from '../../store/messages'
import { selectDisplayName } from '../../store/profile'
import { selectTracker } from '../../store/tracker'
import { DAY_MS } from '../../tools/durations'
import { createTask } from '../../tools/task'
import { watchSelector } from '../watchSelector'
import { getNextProfileTime } from './departure'

// The server keeps a profile for 30 days, and a new member finds the others only there.
const PROFILE_REFRESH_INTERVAL_MS = 7 * DAY_MS

function selectOwnProfile(state) {
  const tracker = selectTracker(state)
  return {
    displayName: selectDisplayName(state),
    nodeNumber: tracker?.nodeNumber ?? null,
    region: tracker?.region ?? null,
    preset: tracker?.preset ?? null
  }
}

function isProfileDue(self, profile, now) {
  if (!self) return true
  const hasChanged = Object.keys(profile).some((field) => profile[field] !== self[field])
  return !self.hasLeft && (hasChanged || now - self.profileAt >= PROFILE_REFRESH_INTERVAL_MS)
}

/** Keeps this phone's row in each group up to date. The routes send the row whenever it is queued for them. */
export function startMembershipService(context) {
  const { platform, store, startListening } = context

  const saveOwnProfile = (group, profile) =>
    updateGroup(group.id, (transaction) =>
      updateMember(transaction, group.memberId, (self) => ({
        ...profile,
        joinedAt: group.joinedAt,
        profileAt: getNextProfileTime(self, transaction.now),
        needsUpload: true,
        needsRadio: true
      }))
    )

  const task = createTask(platform.clock, async () => {
    for (const group of selectGroups(store.getState())) {
      const profile = selectOwnProfile(store.getState())
      const self = selectOwnMember(store.getState(), group.id)
      if (isProfileDue(self, profile, platform.clock.now())) await store.dispatch(saveOwnProfile(group, profile))
    }
  })

  // A restart can interrupt leaving after the departure has been stored.
  for (const { id } of selectGroups(store.getState())) {
    if (selectOwnMember(store.getState(), id)?.hasLeft) store.dispatch(leaveGroup(id)).catch(console.warn)
  }

  const subscriptions = [
    startListening({ actionCreator: groupAdded, effect: task.request }),
    watchSelector(context, selectOwnProfile, task.request),
    // These change often enough for the weekly refresh to need no timer.
    watchSelector(context, (state) => [selectHasInternet(state), selectIsForeground(state)], task.request)
  ]

  return {
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      task.stop()
    }
  }
}
