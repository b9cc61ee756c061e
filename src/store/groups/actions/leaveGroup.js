import { groupRemoved, selectGroup } from '../groupsSlice'
import { eraseRemovedGroups } from './eraseRemovedGroups'

/** Tells the group if a route is available, then deletes its messages and keys. Returns `{ isGroupInformed }`. */
export function leaveGroup(groupId) {
  return async (dispatch, getState, { announceDeparture }) => {
    const isGroupInformed = await announceDeparture(groupId)
    if (selectGroup(getState(), groupId)) dispatch(groupRemoved({ groupId }))
    await dispatch(eraseRemovedGroups())
    return { isGroupInformed }
  }
}
