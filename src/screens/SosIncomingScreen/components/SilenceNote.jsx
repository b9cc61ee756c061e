import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { HIDEABLE_SILENCE_MS, selectIncomingSosAlerts, sosAlertHidden } from '../../../store/sos'
import { InfoNote, useFormat } from '../../../ui'

/** Reports that the repeats have stopped arriving, which never means that the SOS is over. */
export function SilenceNote({ alert, name, now }) {
  const { groupId, memberId, counter } = alert
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDuration } = useFormat()
  const isHidden = useSelector(selectIncomingSosAlerts).some(({ key, isHidden }) => key === alert.key && isHidden)
  const silenceMs = now - alert.sentAt
  const hideAction = {
    label: t('sos:incoming.hide'),
    onPress: () => dispatch(sosAlertHidden({ groupId, memberId, counter }))
  }

  return (
    <>
      <InfoNote
        tone="sos"
        icon="clock-alert-outline"
        title={t('sos:incoming.silent', { duration: formatDuration(silenceMs) })}
        action={!isHidden && silenceMs >= HIDEABLE_SILENCE_MS ? hideAction : undefined}
      >
        {t('sos:incoming.silentDetail', { name })}
      </InfoNote>
      {isHidden && <InfoNote icon="eye-off-outline">{t('sos:incoming.hidden')}</InfoNote>}
    </>
  )
}
