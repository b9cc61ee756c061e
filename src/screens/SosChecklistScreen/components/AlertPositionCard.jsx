import { useTranslation } from 'react-i18next'

import { Card, InfoNote, SectionHeading } from '../../../ui'
import { Coordinates, PositionFacts, useAlertPosition, useMemberName } from '../../../ui/sos'

export function AlertPositionCard({ alert }) {
  const { t } = useTranslation()
  const name = useMemberName(alert.groupId, alert.memberId)
  const { position } = useAlertPosition(alert)

  if (!position) {
    return (
      <InfoNote tone="muted" icon="map-marker-question-outline" title={t('sos:incoming.noPositionTitle')}>
        {t('sos:incoming.noPositionDetail', { name })}
      </InfoNote>
    )
  }
  return (
    <Card>
      <SectionHeading>{t('sos:position.ofMember', { name })}</SectionHeading>
      <Coordinates position={position} />
      <PositionFacts position={position} />
    </Card>
  )
}
