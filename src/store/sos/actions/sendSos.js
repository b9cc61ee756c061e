import { getLastPosition } from '../../location'
import { sendSosAlert, sendSosCancel } from '../../outbox'
import { selectSosSession } from '../sosSlice'

/** Sends the first alert at once, with the best fix at hand. Does nothing while an SOS is active. */
export function startSos(groupId) {
  return async (dispatch, getState) => {
    if (selectSosSession(getState())) return
    await dispatch(sendSosAlert(groupId, { position: dispatch(getLastPosition()) }))
  }
}

export function repeatSos() {
  return async (dispatch, getState) => {
    const { groupId, sosCounter } = selectSosSession(getState())
    await dispatch(sendSosAlert(groupId, { sosCounter, position: dispatch(getLastPosition()) }))
  }
}

/** Ends the active SOS, if there is one, and tells its group. */
export function cancelSos() {
  return async (dispatch, getState) => {
    const session = selectSosSession(getState())
    if (session) await dispatch(sendSosCancel(session.groupId, session.sosCounter))
  }
}
