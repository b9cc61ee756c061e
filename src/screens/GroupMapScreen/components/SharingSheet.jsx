import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { SHARING_DURATIONS_MS, startPositionSharing } from '../../../store/positionSharing'
import { HOUR_MS } from '../../../tools/durations'
import { BottomSheet, Button, InfoNote, SegmentedChoice, Text, useSingleFlight } from '../../../ui'

export function SharingSheet({ groupId, permission, visible, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [durationMs, setDurationMs] = useState(SHARING_DURATIONS_MS[0])
  const [isRefused, setIsRefused] = useState(false)

  const [startSharing, isStarting] = useSingleFlight(async () => {
    const isGranted = permission.status === 'granted' || (await permission.request()) === 'granted'
    setIsRefused(!isGranted)
    if (!isGranted) return
    await dispatch(startPositionSharing(groupId, durationMs))
    onDismiss()
  })

  return (
    <BottomSheet visible={visible} title={t('maps:sharing.title')} onDismiss={onDismiss}>
      {isRefused && permission.status !== 'granted' ? (
        <InfoNote
          tone="error"
          icon="crosshairs-off"
          action={{ label: t('common:actions.openSettings'), onPress: permission.openSettings }}
        >
          {t('maps:sharing.needsPermission')}
        </InfoNote>
      ) : (
        <Text color="onSurfaceVariant">{t('maps:sharing.explanation')}</Text>
      )}
      <SegmentedChoice
        label={t('maps:sharing.duration')}
        options={SHARING_DURATIONS_MS.map((value) => ({
          value,
          label: t('maps:sharing.hours', { hours: value / HOUR_MS })
        }))}
        value={durationMs}
        onChange={setDurationMs}
      />
      <InfoNote icon="web">{t('maps:sharing.limits')}</InfoNote>
      <Button icon="map-marker-radius" label={t('maps:sharing.start')} isLoading={isStarting} onPress={startSharing} />
    </BottomSheet>
  )
}
