import { createSelector } from '@reduxjs/toolkit'

import { selectGroups } from '../groups/groupsSlice'

const NO_CHANNELS = []

export const selectTracker = (state) => state.tracker.tracker

export const selectSetupStep = (state) => state.tracker.setupStep

export const selectIsTrackerConnected = (state) =>
  selectTracker(state) !== null && state.tracker.linkStatus === 'connected'

/** The handshake has finished, a region is set and transmission is enabled. */
export const selectIsRadioReady = (state) => selectIsTrackerConnected(state) && selectTracker(state).canTransmit

/**
 * 'unpaired', 'connected', 'configuring', 'connecting' or 'searching', or what prevents a connection:
 * 'bluetoothOff', 'unauthorized', 'unsupported', 'pairingFailed' or 'staleBond'.
 */
export function selectTrackerStatus(state) {
  const { tracker, linkStatus, connectionProblem } = state.tracker
  if (!tracker) return 'unpaired'
  if (linkStatus === 'connected' || linkStatus === 'configuring') return linkStatus
  if (linkStatus === 'handshaking') return 'connecting'
  return connectionProblem ?? 'searching'
}

export function selectNeedsSetup(state) {
  const tracker = selectTracker(state)
  return tracker !== null && (tracker.setupStatus === 'incomplete' || !tracker.canTransmit)
}

export const selectGroupChannels = (state) => state.tracker.groupChannels

const selectGroupsById = createSelector([selectGroups], (groups) => new Map(groups.map((group) => [group.id, group])))

/** The entries of groups that the user has left. */
export const selectLeftGroupChannels = createSelector([selectGroupChannels, selectGroupsById], (entries, groupsById) =>
  entries.filter(({ groupId }) => !groupsById.has(groupId))
)

/** The tracker's channels as last reported. `groupName` is also set for a group that the user has left. */
export const selectTrackerChannels = createSelector(
  [(state) => selectTracker(state)?.channels ?? NO_CHANNELS, selectGroupChannels, selectGroupsById],
  (channels, entries, groupsById) =>
    channels.map((channel) => {
      const entry = entries.find(({ id }) => id === channel.id)
      const group = groupsById.get(entry?.groupId)
      return {
        ...channel,
        groupId: group?.id ?? null,
        groupName: entry?.groupName ?? null,
        isLeft: Boolean(entry) && !group,
        isWrittenByApp: entry?.isWrittenByApp ?? false
      }
    })
)

export const selectHasGroupChannel = (state, groupId) =>
  selectTrackerChannels(state).some((channel) => channel.groupId === groupId)

/** 'ready', 'pending' (the app writes it when it can), or why the tracker lacks the group's channel; null if unpaired. */
export function selectGroupChannelState(state, groupId) {
  const tracker = selectTracker(state)
  if (!tracker) return null
  if (selectHasGroupChannel(state, groupId) && tracker.canTransmit) return 'ready'
  if (tracker.isManaged) return 'managed'
  if (tracker.isLicensed) return 'licensed'
  if (selectNeedsSetup(state)) return 'needsSetup'
  const willFreeSlot = selectTrackerChannels(state).some(({ isLeft, isWrittenByApp }) => isLeft && isWrittenByApp)
  if (tracker.freeSlotCount === 0 && !willFreeSlot) return 'noFreeSlot'
  if (!tracker.configuredByApp) return 'needsConfirmation'
  return state.tracker.hasChannelError ? 'failed' : 'pending'
}

/** The firmware broadcasts positions only on the lowest slot whose precision is not 0. */
export const selectPositionChannel = (state) =>
  selectTrackerChannels(state).find(({ positionPrecision }) => positionPrecision > 0)

export function selectNeedsPhonePosition(state) {
  const tracker = selectTracker(state)
  return Boolean(tracker?.configuredByApp && !tracker.hasGps && selectPositionChannel(state)?.groupId)
}

export const selectPositionIntervalMs = (state) => selectTracker(state)?.positionIntervalMs ?? null
