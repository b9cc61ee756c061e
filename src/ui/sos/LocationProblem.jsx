import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Icon, Spinner, Text, useNow, useStyles } from '..'
import { FIX_TIMEOUT_MS, selectLocationErrorReason } from '../../store/location'
import { SECOND_MS } from '../../tools/durations'
import { LocationPermissionButton } from './LocationPermissionButton'

const ICONS = { noFix: 'crosshairs-question', unavailable: 'crosshairs-off', denied: 'map-marker-off-outline' }

function getProblem({ permissionStatus, errorReason, elapsedMs }) {
  if (permissionStatus === 'denied' || permissionStatus === 'blocked') return 'denied'
  if (permissionStatus === 'unavailable' || errorReason === 'unavailable') return 'unavailable'
  return elapsedMs < FIX_TIMEOUT_MS ? 'locating' : 'noFix'
}

/** Says why this phone has no current position, and offers the remedy. */
export function LocationProblem({ permission }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const errorReason = useSelector(selectLocationErrorReason)
  const now = useNow(SECOND_MS)
  const [mountedAt] = useState(now)
  const problem = getProblem({ permissionStatus: permission.status, errorReason, elapsedMs: now - mountedAt })

  return (
    <View style={styles.problem}>
      <View aria-live="polite" style={styles.heading}>
        {problem === 'locating' ? <Spinner size={22} /> : <Icon name={ICONS[problem]} size={22} color="onSurface" />}
        <Text variant="titleMedium" style={styles.title}>
          {t(`sos:position.problemTitle.${problem}`)}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{t(`sos:position.problemDetail.${problem}`)}</Text>
      <LocationPermissionButton permission={permission} style={styles.button} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  problem: { gap: spacing(0.5) },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  button: { marginTop: spacing(1) }
})
