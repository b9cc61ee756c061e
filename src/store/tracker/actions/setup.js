import { getChannelId } from '../../../protocol/meshtastic/channelId'
import { getSetupPreset, SETUP_STEPS } from '../../../protocol/meshtastic/setup'
import { recordEvent } from '../../statistics'
import { selectHasGroupChannel, selectPositionChannel, selectTracker } from '../selectors'
import { groupChannelsRecorded, setupCompleted, setupFailed, setupKept, setupProgressed } from '../trackerSlice'
import { getGroupChannel, selectGroupsNewestFirst, selectRemovableChannelIds, toGroupChannelEntries } from './channels'

export const keepTrackerSetup =
  () =>
  async (dispatch, getState, { flush }) => {
    dispatch(setupKept())
    await flush()
  }

/** The group that has the positions now; otherwise the newest one that has a slot or will get one. */
export function selectSetupPositionGroup(state) {
  const tracker = selectTracker(state)
  if (!tracker || tracker.isPositionSharingOff) return undefined
  const groups = selectGroupsNewestFirst(state)
  return (
    groups.find(({ id }) => id === selectPositionChannel(state)?.groupId) ??
    groups.find(({ id }) => tracker.freeSlotCount > 0 || selectHasGroupChannel(state, id))
  )
}

/** Resolves once the rebooted tracker has read back as planned. Rejects with an `error.reason`; it can run again. */
export const setUpTracker =
  ({ region, style, name }) =>
  async (dispatch, getState, { flush, keyring, meshLink }) => {
    const state = getState()
    const groups = selectGroupsNewestFirst(state)
    const positionGroup = selectSetupPositionGroup(state)
    const channels = {
      add: groups.map((group) => getGroupChannel(keyring, group)),
      removeIds: selectRemovableChannelIds(state),
      positionChannelId: positionGroup ? getChannelId(getGroupChannel(keyring, positionGroup)) : null
    }
    const entries = toGroupChannelEntries(keyring, groups, { isWrittenByApp: true })

    async function reportProgress(step) {
      dispatch(setupProgressed(step))
      if (step !== SETUP_STEPS[0]) return
      // Durable before the first write, so that a setup interrupted by a kill is known to be incomplete.
      dispatch(groupChannelsRecorded(entries))
      await flush()
    }

    try {
      const preset = getSetupPreset(groups, region)
      await meshLink.writeConfig({ region, preset, style, name, channels }, reportProgress)
    } catch (error) {
      dispatch(setupFailed())
      throw error
    }
    dispatch(setupCompleted({ style }))
    dispatch(recordEvent('tracker_setup_completed'))
    await flush()
  }
