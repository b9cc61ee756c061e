import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectHasInternet } from '../../../store/connectivity'
import { selectSharingSession, stopPositionSharing } from '../../../store/positionSharing'
import { useFormat, useSingleFlight } from '../../../ui'
import { PanelNote } from '../../../ui/map/panel'

export function SharingStatus({ groupId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatTime } = useFormat()
  const session = useSelector((state) => selectSharingSession(state, groupId))
  const isOnline = useSelector(selectHasInternet)
  const [stopSharing] = useSingleFlight(() => dispatch(stopPositionSharing(groupId)))

  if (!session) return null

  return (
    <PanelNote
      tone="primary"
      icon={isOnline ? 'map-marker-radius' : 'web-off'}
      title={t('maps:sharing.until', { time: formatTime(session.endsAt) })}
      detail={!isOnline && t('maps:sharing.paused')}
      action={{ label: t('maps:sharing.stop'), accessibilityLabel: t('maps:sharing.stopLabel'), onPress: stopSharing }}
    />
  )
}
