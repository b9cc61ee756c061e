import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { supportsGroupPositions } from '../../../protocol/meshtastic/firmware'
import { selectIsTrackerConnected, selectNeedsSetup, selectTrackerChannels } from '../../../store/tracker'
import { InfoNote } from '../../../ui'

const LOW_BATTERY_PERCENT = 20

function describePublicPosition(t, { isManaged, isMapReportingEnabled }) {
  if (isMapReportingEnabled) return t('tracker:notes.publicPosition.map')
  const message = t('tracker:notes.publicPosition.message')
  return isManaged ? message : `${message} ${t('tracker:notes.publicPosition.advice')}`
}

export function TrackerWarnings({ tracker, canSetUp }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isConnected = useSelector(selectIsTrackerConnected)
  const needsSetup = useSelector(selectNeedsSetup)
  const channels = useSelector(selectTrackerChannels)
  const setupAction = canSetUp && { label: t('tracker:setup.open'), onPress: () => navigation.navigate('TrackerSetup') }

  if (needsSetup) {
    const isInterrupted = tracker.setupStatus === 'incomplete'
    return (
      <InfoNote
        tone="radio"
        icon="access-point-off"
        title={t(isInterrupted ? 'tracker:setup.failed' : 'tracker:notes.cannotTransmit.title')}
        action={setupAction}
      >
        {t(isInterrupted ? 'tracker:notes.interrupted' : 'tracker:notes.cannotTransmit.message')}
      </InfoNote>
    )
  }

  // Any channel with a precision answers position requests, not only the one that gets the broadcasts.
  const sharingChannels = channels.filter(({ positionPrecision }) => positionPrecision > 0)
  const isPositionPublic = tracker.isMapReportingEnabled || sharingChannels.some(({ isPublic }) => isPublic)
  const leftChannel = sharingChannels.find(({ isLeft }) => isLeft)

  return (
    <>
      {isConnected && tracker.battery !== null && tracker.battery <= LOW_BATTERY_PERCENT && (
        <InfoNote tone="radio" icon="battery-alert-variant-outline" title={t('tracker:notes.lowBattery.title')}>
          {t('tracker:notes.lowBattery.message')}
        </InfoNote>
      )}
      {isPositionPublic && (
        <InfoNote tone="radio" icon="eye-outline" title={t('tracker:notes.publicPosition.title')}>
          {describePublicPosition(t, tracker)}
        </InfoNote>
      )}
      {leftChannel && (
        <InfoNote tone="radio" icon="eye-outline">
          {t('tracker:notes.leftGroup', { name: leftChannel.groupName })}
        </InfoNote>
      )}
      {!tracker.hasDefaultFrequency && (
        <InfoNote tone="radio" icon="sine-wave" title={t('tracker:notes.frequency.title')} action={setupAction}>
          {t('tracker:notes.frequency.message')}
        </InfoNote>
      )}
      {!supportsGroupPositions(tracker.firmwareVersion) && (
        <InfoNote tone="radio" icon="update" title={t('tracker:notes.oldFirmware.title')}>
          {t('tracker:notes.oldFirmware.message')}
        </InfoNote>
      )}
    </>
  )
}
