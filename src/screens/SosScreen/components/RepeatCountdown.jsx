import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useDerivedValue } from 'react-native-reanimated'

import { getNextSosTime, getSosIntervalMs } from '../../../store/sos'
import { SECOND_MS } from '../../../tools/durations'
import { Text, useIsCompact, useNow } from '../../../ui'
import { ProgressRing } from './ProgressRing'

const RING_SIZE = 112
const TIME_STYLE = { fontSize: 28, lineHeight: 32 }

const formatCountdown = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

export function RepeatCountdown({ session }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const intervalMs = getSosIntervalMs(session.alertCount)
  const remainingMs = Math.min(intervalMs, Math.max(0, getNextSosTime(session) - useNow(SECOND_MS)))
  const progress = useDerivedValue(() => remainingMs / intervalMs)
  const time = formatCountdown(Math.ceil(remainingMs / SECOND_MS))
  const label = t('sos:active.nextRepeatLabel', { time })

  if (isCompact) return <Text color="onSos">{label}</Text>
  return (
    <View accessible role="timer" aria-label={label}>
      <ProgressRing size={RING_SIZE} progress={progress} color="onSos">
        <Text variant="displaySmall" color="onSos" maxFontSizeMultiplier={1} style={TIME_STYLE}>
          {time}
        </Text>
        <Text variant="labelSmall" color="onSos" maxFontSizeMultiplier={1}>
          {t('sos:active.nextRepeat')}
        </Text>
      </ProgressRing>
    </View>
  )
}
