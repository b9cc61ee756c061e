import { createMemberId, createRadioChannelName, deriveAccessToken, deriveGroupId } from '../../../protocol/identifiers'
import { validateGroupName } from '../../../protocol/names'
import { fromBase64url } from '../../../tools/bytes'
import { recordEvent } from '../../statistics'
import { groupAdded, groupRemoved, MAX_GROUP_COUNT, selectGroup, selectGroups } from '../groupsSlice'
import { eraseGroupData } from './eraseRemovedGroups'

function storeGroup({ groupId, name, keyB64, radioChannelName, radioPskB64, region, preset }, eventName) {
  return async (dispatch, getState, { platform, keyring, flush }) => {
    if (selectGroup(getState(), groupId)) return groupId
    if (selectGroups(getState()).length >= MAX_GROUP_COUNT) {
      throw Object.assign(new Error(`A phone holds at most ${MAX_GROUP_COUNT} groups`), { reason: 'tooManyGroups' })
    }

    // An earlier membership of the same group must be gone before its keys are stored again.
    await dispatch(eraseGroupData())
    await keyring.saveGroupKeys(groupId, { keyB64, radioPskB64 })

    const memberId = createMemberId(platform.crypto)
    const joinedAt = platform.clock.now()
    dispatch(groupAdded({ id: groupId, name, memberId, radioChannelName, joinedAt, mutedUntil: null, region, preset }))
    try {
      await flush()
    } catch (error) {
      dispatch(groupRemoved({ groupId }))
      throw error
    }
    dispatch(recordEvent(eventName))
    return groupId
  }
}

function addGroup(group, eventName) {
  return (dispatch, getState, { runGroupChange }) => runGroupChange(() => dispatch(storeGroup(group, eventName)))
}

/** Creates a group with new keys, with or without a connection, and returns its id. */
export function createGroup(text) {
  return async (dispatch, getState, { platform, keyring }) => {
    const { value: name, error } = validateGroupName(text)
    if (error) throw new Error(`Invalid group name: ${error}`)
    const keyB64 = keyring.createKey()
    const group = {
      groupId: deriveGroupId(deriveAccessToken(fromBase64url(keyB64))),
      name,
      keyB64,
      radioChannelName: createRadioChannelName(platform.crypto, name),
      radioPskB64: keyring.createKey(),
      region: null,
      preset: null
    }
    return dispatch(addGroup(group, 'group_created'))
  }
}

/** Joins the group of a parsed invite and returns its id. Changes nothing when this phone is already in it. */
export const joinGroup = (invite) => addGroup(invite, 'group_joined')
