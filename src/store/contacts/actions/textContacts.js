import { formatDecimalDegrees, getMapLink, openSmsComposer } from '../../../tools/externalLinks'
import { createFormatter } from '../../../tools/format'
import { getLastPosition, isPositionFresh } from '../../location'
import { selectProfile } from '../../profile'

function describePosition(position, { i18n, platform: { clock } }) {
  const { t, language } = i18n
  if (!position) return t('sos:sms.noPosition')

  const { formatAge, formatTime } = createFormatter({ t, language, clock })
  const coordinates = formatDecimalDegrees(position)
  const description = isPositionFresh(position, clock.now())
    ? t('sos:sms.position', { time: formatTime(position.at), coordinates })
    : t('sos:sms.oldPosition', { age: formatAge(position.at), coordinates })
  return `${description}\n${getMapLink(position)}`
}

/** Opens the SMS composer with a call for help, or its cancellation. Rejects when no app handles it. */
export function textContacts(contacts, { isCancellation = false } = {}) {
  return (dispatch, getState, context) => {
    const { i18n, platform } = context
    const lines = isCancellation
      ? [i18n.t('sos:sms.cancelled')]
      : [i18n.t('sos:sms.help'), describePosition(dispatch(getLastPosition()), context)]
    // The name comes last, so that an SMS app that cuts the text at an "&" in it keeps the position.
    const body = [...lines, selectProfile(getState()).displayName].join('\n')
    return openSmsComposer(platform, { phones: contacts.map((contact) => contact.phone), body })
  }
}
