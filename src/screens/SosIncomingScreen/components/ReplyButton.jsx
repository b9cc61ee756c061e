import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { QUICK_MESSAGE_ICONS } from '../../../protocol/quickMessages'
import { sendQuickMessage } from '../../../store/outbox'
import { Button, useNotice, usePlatform, useSingleFlight } from '../../../ui'
import { getReplyStatus } from '../../../ui/sos'

const SENT_VIBRATION_MS = [20]

/** Sends the reply `quickKey` once, and from then on shows whether it has reached the author of `alert`. */
export function ReplyButton({ alert, name, quickKey, variant }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showNotice = useNotice()
  const { haptics } = usePlatform()
  const [sendReply] = useSingleFlight(async () => {
    await dispatch(sendQuickMessage(alert.groupId, quickKey))
    haptics.vibrate(SENT_VIBRATION_MS)
  })
  const label = t(`messages:quick.${quickKey}`)
  const reply = alert.replies.find((other) => other.isOwn && other.quickKey === quickKey && other.state !== 'failed')

  if (!reply) return <Button variant={variant} icon={QUICK_MESSAGE_ICONS[quickKey]} label={label} onPress={sendReply} />

  const status = getReplyStatus(t, { alert, reply, authorName: name })
  return (
    <Button
      variant="tonal"
      icon={status.hasReachedAuthor ? 'check-all' : 'clock-outline'}
      label={label}
      accessibilityLabel={`${label}. ${status.label}`}
      onPress={() => showNotice(status.label)}
    />
  )
}
