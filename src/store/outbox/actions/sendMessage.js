import { getPositionFields, validateText } from '../../../protocol/payload'
import { recordEvent } from '../../statistics'
import { selectNextCounter } from '../outboxSlice'
import { composeMessage } from './composeMessage'

function composeAndRecord(groupId, fields, eventName) {
  return async (dispatch) => {
    const message = await dispatch(composeMessage(groupId, fields))
    dispatch(recordEvent(eventName))
    return message
  }
}

export function sendText(groupId, text) {
  return async (dispatch) => {
    const { value, error } = validateText(text)
    if (error) throw new Error(`Invalid message text: ${error}`)
    return dispatch(composeAndRecord(groupId, { k: 't', b: value }, 'message_sent'))
  }
}

export function sendQuickMessage(groupId, quickKey) {
  return (dispatch, getState, { i18n: { t } }) =>
    dispatch(
      composeAndRecord(groupId, { k: 'q', b: t(`messages:quick.${quickKey}`), q: quickKey }, 'quick_message_sent')
    )
}

/** Sends `position`, or "Location unavailable" when it is null or too old to be the current one. */
export function sendLocationMessage(groupId, position) {
  return (dispatch, getState, { platform, i18n: { t } }) => {
    const positionFields = getPositionFields(position, platform.clock.now())
    const isCurrent = Boolean(position) && positionFields.f === undefined
    const b = isCurrent ? t('messages:ownLocation') : t('messages:locationUnavailable')
    return dispatch(composeAndRecord(groupId, { k: 'l', b, ...positionFields }, 'location_sent'))
  }
}

/** Sends an alert of the session `sosCounter`. Without one, the alert starts a session named after its own counter. */
export function sendSosAlert(groupId, { sosCounter, position }) {
  return (dispatch, getState, { platform, i18n: { t } }) => {
    const x = sosCounter ?? selectNextCounter(getState(), groupId)
    const fields = { k: 's', b: t('messages:sos'), ...getPositionFields(position, platform.clock.now()), x }
    return dispatch(sosCounter ? composeMessage(groupId, fields) : composeAndRecord(groupId, fields, 'sos_started'))
  }
}

export function sendSosCancel(groupId, sosCounter) {
  return (dispatch, getState, { i18n: { t } }) =>
    dispatch(composeMessage(groupId, { k: 'c', b: t('messages:sosCancelled'), x: sosCounter }))
}
