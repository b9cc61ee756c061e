import { useTranslation } from 'react-i18next'

import { InfoNote, useFormat } from '../../../ui'
import { formatDayAndTime } from '../../../ui/message'

/** Explains a message that is not simply delivered: failed, queued, late, or older than this membership. */
export function MessageStateNote({ message }) {
  const { t } = useTranslation()
  const format = useFormat()

  if (message.state === 'failed') {
    return (
      <InfoNote tone="error" icon="alert-circle" title={t('chat:details.failedTitle')}>
        {t('chat:details.failed')}
      </InfoNote>
    )
  }
  if (message.state === 'queued') {
    return (
      <InfoNote tone="muted" icon="clock-outline" title={t('chat:status.queued')}>
        {t('chat:details.queued')}
      </InfoNote>
    )
  }
  if (message.isHistory) return <InfoNote icon="history">{t('chat:details.history')}</InfoNote>
  if (message.delayMs > 0) {
    return (
      <InfoNote icon="inbox-arrow-down-outline">
        {t('chat:details.arrived', { time: formatDayAndTime(format, message.receivedAt) })}
      </InfoNote>
    )
  }
  return null
}
