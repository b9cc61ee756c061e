import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSosAlert } from '../../store/sos'
import { EmptyState, useGroup } from '../../ui'
import { CallEmergencyButton, SosScreenLayout } from '../../ui/sos'
import { CancelledAlert } from './components/CancelledAlert'
import { IncomingAlert } from './components/IncomingAlert'

export function SosIncomingScreen({ route }) {
  const { groupId, memberId } = route.params
  const { t } = useTranslation()
  const group = useGroup(groupId)
  const alert = useSelector((state) => selectSosAlert(state, groupId, memberId))
  if (!group) return null

  // The key resets the scroll position, so that a cancel or another member's SOS opens at its heading.
  const isActive = alert?.isCancelled === false
  return (
    <SosScreenLayout key={`${memberId}:${isActive}`} group={group} isActive={isActive}>
      {isActive && <IncomingAlert alert={alert} />}
      {alert?.isCancelled && <CancelledAlert alert={alert} />}
      {!alert && (
        <EmptyState
          icon="alert-octagon-outline"
          tone="muted"
          title={t('sos:incoming.missingTitle')}
          message={t('sos:incoming.missingDetail')}
        >
          <CallEmergencyButton />
        </EmptyState>
      )}
    </SosScreenLayout>
  )
}
