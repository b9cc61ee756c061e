import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import {
  selectIsTrackerConnected,
  selectNeedsPhonePosition,
  selectNeedsSetup,
  selectPositionChannel
} from '../../../store/tracker'
import { ListRow, SettingsSection, useFormat } from '../../../ui'
import { describeChannel } from '../../../ui/tracker'
import { PositionSheet } from './PositionSheet'

export function PositionSection({ tracker }) {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const isConnected = useSelector(selectIsTrackerConnected)
  const needsSetup = useSelector(selectNeedsSetup)
  const needsPhonePosition = useSelector(selectNeedsPhonePosition)
  const positionChannel = useSelector(selectPositionChannel)
  const [isChoosing, setIsChoosing] = useState(false)
  if (needsSetup) return null

  const title = t('tracker:positions.row')
  const description = positionChannel
    ? t('tracker:positions.schedule', {
        name: describeChannel(t, positionChannel),
        interval: formatDuration(tracker.positionIntervalMs)
      })
    : t('tracker:positions.nobody')

  return (
    <>
      <SettingsSection title={t('tracker:positions.title')}>
        <ListRow
          icon={positionChannel ? 'map-marker-outline' : 'map-marker-off-outline'}
          title={title}
          description={description}
          label={`${title}: ${description}`}
          onPress={isConnected && !tracker.isManaged ? () => setIsChoosing(true) : undefined}
        />
        {positionChannel && !tracker.hasGps && (
          <ListRow
            icon="crosshairs-gps"
            title={t('tracker:positions.noGps')}
            description={t(needsPhonePosition ? 'tracker:positions.fromPhone' : 'tracker:positions.noSource')}
          />
        )}
      </SettingsSection>
      {isChoosing && <PositionSheet onDismiss={() => setIsChoosing(false)} />}
    </>
  )
}
