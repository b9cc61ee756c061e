import { deleteGroupRows } from '../../db/groupRows'
import { groupErased, selectGroupIdsToErase } from '../groupsSlice'

/** The body of `eraseRemovedGroups`, for a caller that is already inside `runGroupChange`. */
export function eraseGroupData() {
  return async (dispatch, getState, { database, keyring, flush }) => {
    for (const groupId of selectGroupIdsToErase(getState())) {
      // The removal is durable first, so that a restart never finds a group without its keys.
      await flush()
      await database.transaction((query) => deleteGroupRows(query, groupId))
      await keyring.removeGroupKeys(groupId)
      dispatch(groupErased({ groupId }))
      await flush()
    }
  }
}

/** Deletes the rows and keys of the groups that were left. It also runs at start, to complete an interrupted run. */
export function eraseRemovedGroups() {
  return (dispatch, getState, { runGroupChange }) => runGroupChange(() => dispatch(eraseGroupData()))
}
