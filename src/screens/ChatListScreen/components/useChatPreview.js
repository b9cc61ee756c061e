import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { describeMessage, getMemberName } from '../../../i18n'
import { selectDraft } from '../../../store/drafts'
import { selectMember } from '../../../store/members'

const toSingleLine = (text) => text.replace(/\s+/g, ' ').trim()

/** The second line of a group's row: `{ text, stateIcon?, prefix?, icon?, color? }`. */
export function useChatPreview(groupId, message) {
  const { t } = useTranslation()
  const draft = useSelector((state) => selectDraft(state, groupId))
  const sender = useSelector((state) => message && selectMember(state, groupId, message.senderId))
  const toPrefix = (name) => t('common:chatList.sender', { name })
  const isActiveSos = message?.kind === 'sos' && !message.sos.isCancelled

  if (draft?.trim() && !isActiveSos) {
    return { prefix: toPrefix(t('common:chatList.draft')), stateIcon: 'pencil-outline', text: toSingleLine(draft) }
  }
  if (!message) return { text: t('common:chatList.noMessages') }

  const text = toSingleLine(describeMessage(t, message))
  if (message.isOwn && message.state === 'failed') {
    return { prefix: toPrefix(t('common:chatList.state.failed')), stateIcon: 'alert-circle', color: 'error', text }
  }
  if (message.isOwn && message.state === 'queued') {
    return { prefix: toPrefix(t('common:chatList.state.queued')), stateIcon: 'clock-outline', text }
  }

  const prefix = toPrefix(message.isOwn ? t('common:you') : getMemberName(t, sender ?? { memberId: message.senderId }))
  if (isActiveSos) return { prefix, icon: 'alert-octagon', color: 'sosText', text }
  return { prefix, icon: message.kind === 'location' ? 'map-marker' : undefined, text }
}
