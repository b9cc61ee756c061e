import { useTranslation } from 'react-i18next'

import { isSosSilent } from '../../../store/sos'
import { SECOND_MS } from '../../../tools/durations'
import { InfoNote, useFormat, useNow } from '../../../ui'
import { ChecklistLink, ReplyList, useAlertPosition, useMemberName } from '../../../ui/sos'
import { AlertActions } from './AlertActions'
import { AlertHeading } from './AlertHeading'
import { AlertPosition } from './AlertPosition'
import { SilenceNote } from './SilenceNote'

export function IncomingAlert({ alert }) {
  const { t } = useTranslation()

  const { formatAge } = useFormat()
  const now = useNow(5 * SECOND_MS)
  const name = useMemberName(alert.groupId, alert.memberId)
  const { position, isOld } = useAlertPosition(alert)
  const isSilent = isSosSilent(alert, now)

  return (
    <>
      <AlertHeading
        alert={alert}
        name={name}
        title={t('sos:incoming.heading', { name })}
        routes={alert.routes}
        sentAt={alert.sentAt}
      />
      {isSilent && <SilenceNote alert={alert} name={name} now={now} />}
      {isOld && (
        <InfoNote
          tone="muted"
          icon="history"
          title={t('sos:incoming.oldPositionTitle', { age: formatAge(position.at, now) })}
        >
          {t('sos:incoming.oldPositionDetail', { name })}
        </InfoNote>
      )}
      {position ? (
        <AlertPosition position={position} name={name} now={now} isOld={isOld} isBelowHeading={!isSilent && !isOld} />
      ) : (
        <InfoNote tone="muted" icon="map-marker-question-outline" title={t('sos:incoming.noPositionTitle')}>
          {t('sos:incoming.noPositionDetail', { name })}
        </InfoNote>
      )}
      <AlertActions alert={alert} name={name} position={position} />
      <ReplyList alert={alert} />
      <ChecklistLink groupId={alert.groupId} memberId={alert.memberId} />
    </>
  )
}
