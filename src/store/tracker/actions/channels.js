import { getChannelId } from '../../../protocol/meshtastic/channelId'
import { getAddChannelUrl } from '../../../protocol/meshtastic/channelUrl'
import { selectGroup, selectGroups } from '../../groups/groupsSlice'
import {
  selectGroupChannels,
  selectHasGroupChannel,
  selectIsTrackerConnected,
  selectLeftGroupChannels,
  selectPositionChannel,
  selectTracker
} from '../selectors'
import {
  channelWriteSettled,
  groupChannelsForgotten,
  groupChannelsRecorded,
  positionSharingChosen
} from '../trackerSlice'

const getIds = (entries) => entries.map(({ id }) => id)

export const selectGroupsNewestFirst = (state) =>
  [...selectGroups(state)].reverse().sort((left, right) => right.joinedAt - left.joinedAt)

export const selectRemovableChannelIds = (state) =>
  getIds(selectLeftGroupChannels(state).filter(({ isWrittenByApp }) => isWrittenByApp))

export const getGroupChannel = (keyring, group) => ({
  name: group.radioChannelName,
  psk: keyring.getGroupKeys(group.id).psk
})

export const toGroupChannelEntries = (keyring, groups, { isWrittenByApp }) =>
  groups.map((group) => ({
    id: getChannelId(getGroupChannel(keyring, group)),
    groupId: group.id,
    groupName: group.name,
    isWrittenByApp
  }))

/** Lets selectors, which have no access to PSKs, recognize each group's channel on the tracker. */
export const recordGroupChannels =
  () =>
  (dispatch, getState, { keyring }) => {
    const entries = toGroupChannelEntries(keyring, selectGroups(getState()), { isWrittenByApp: false })
    dispatch(groupChannelsRecorded(entries))
  }

/** On a tracker that the app set up, a new channel takes over positions when no other channel has them. */
function getNewPositionChannelId(state, { add, removeIds }) {
  const { configuredByApp, isPositionSharingOff } = selectTracker(state)
  const positionChannel = selectPositionChannel(state)
  const isTaken = positionChannel && !removeIds.includes(positionChannel.id)
  return add.length > 0 && configuredByApp && !isPositionSharingOff && !isTaken ? getChannelId(add[0]) : undefined
}

const writeGroupChannels =
  ({ groups, removeIds }) =>
  async (dispatch, getState, { flush, keyring, meshLink }) => {
    const add = groups.map((group) => getGroupChannel(keyring, group))
    const positionChannelId = getNewPositionChannelId(getState(), { add, removeIds })
    if (groups.length > 0) {
      // Durable before the write, so that the slot is cleared after a leave even if the app is killed now.
      dispatch(groupChannelsRecorded(toGroupChannelEntries(keyring, groups, { isWrittenByApp: true })))
      await flush()
    }
    await meshLink.writeChannels({ add, removeIds, positionChannelId })
  }

const forgetClearedChannels = () => (dispatch, getState) => {
  const tracker = selectTracker(getState())
  // After an interrupted setup the tracker's changes are unsaved, and a reboot would bring the channel back.
  if (!tracker || tracker.setupStatus === 'incomplete') return
  const presentIds = getIds(tracker.channels)
  const clearedIds = getIds(selectLeftGroupChannels(getState())).filter((id) => !presentIds.includes(id))
  if (clearedIds.length > 0) dispatch(groupChannelsForgotten(clearedIds))
}

/** Clears the channels that the app wrote for groups since left. After a setup, also adds those of new groups. */
export const syncChannels = () => async (dispatch, getState) => {
  const state = getState()
  const tracker = selectTracker(state)
  if (!selectIsTrackerConnected(state) || tracker.isManaged) return

  const mayAdd = tracker.setupStatus === 'complete' && !tracker.isLicensed
  const groups = mayAdd ? selectGroupsNewestFirst(state).filter(({ id }) => !selectHasGroupChannel(state, id)) : []
  try {
    await dispatch(writeGroupChannels({ groups, removeIds: selectRemovableChannelIds(state) }))
  } catch (error) {
    dispatch(channelWriteSettled({ hasError: error.reason !== 'disconnected' }))
    throw error
  }
  dispatch(channelWriteSettled({ hasError: false }))
  dispatch(forgetClearedChannels())
}

/** Writes a group's channel at the user's request, in a free slot or in that of `replacedChannelId`. */
export const addGroupChannel = (groupId, replacedChannelId) => async (dispatch, getState) => {
  const groups = [selectGroup(getState(), groupId)]
  await dispatch(writeGroupChannels({ groups, removeIds: replacedChannelId ? [replacedChannelId] : [] }))
  if (!selectHasGroupChannel(getState(), groupId)) {
    throw Object.assign(new Error(`No free slot for group ${groupId}`), { reason: 'slotsFull' })
  }
}

export const removeChannel = (channelId) => async (dispatch) => {
  await dispatch(writeGroupChannels({ groups: [], removeIds: [channelId] }))
  await dispatch(syncChannels())
}

/** Makes `channelId` the only channel that receives the tracker's positions; null stops them. */
export const choosePositionChannel =
  (channelId) =>
  async (dispatch, getState, { flush, meshLink }) => {
    await meshLink.writeChannels({ positionChannelId: channelId })
    dispatch(positionSharingChosen({ isOff: channelId === null }))
    await flush()
  }

/** Clears every channel that the app wrote. Resolves with whether none of them is left on the tracker. */
export const clearAppChannels =
  () =>
  (dispatch, getState, { meshLink }) => {
    const removeIds = getIds(selectGroupChannels(getState()).filter(({ isWrittenByApp }) => isWrittenByApp))
    if (removeIds.length === 0) return Promise.resolve(true)
    return meshLink.writeChannels({ removeIds }).then(
      () => true,
      () => false
    )
  }

/** The link that adds the group's channel in the Meshtastic apps. It contains the PSK. */
export const getRadioChannelUrl =
  (groupId, { region, preset }) =>
  (dispatch, getState, { keyring }) =>
    getAddChannelUrl({ ...getGroupChannel(keyring, selectGroup(getState(), groupId)), region, preset })
