import { QUICK_MESSAGE_KEYS } from '../protocol/quickMessages'

/** The text of `message` in the language of `t`. A quick message with an unknown key shows its sender's words. */
export function describeMessage(t, message) {
  switch (message.kind) {
    case 'quick':
      return QUICK_MESSAGE_KEYS.includes(message.quickKey) ? t(`messages:quick.${message.quickKey}`) : message.body
    case 'location':
      return message.isLocationUnavailable ? t('messages:locationUnavailable') : t('messages:location')
    case 'sos':
      return t('messages:sos')
    case 'sos_cancel':
      return t('messages:sosCancelled')
    default:
      return message.body
  }
}

/** The display name of `member`, or a label made from its id until the name arrives. */
export function getMemberName(t, member) {
  if (member.displayName) return member.displayName
  const id = member.memberId.slice(-4).toUpperCase()
  return member.source === 'radio' ? t('messages:unnamedRadio', { id }) : t('messages:unnamedMember', { id })
}
