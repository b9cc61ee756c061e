import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card, IconTile, SegmentedProgress, Text, useIsCompact, useStyles } from '../../../ui'

export function SummaryCard({ checks }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const countChecks = (status) => checks.filter((check) => check.status === status).length
  const passedCount = countChecks('passed')
  const failedCount = countChecks('failed')
  const total = passedCount + failedCount
  const isReady = failedCount === 0
  const progress = t('alerts:readiness.summary.progress', { passedCount, total })

  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={isCompact ? styles.stack : styles.row}>
        <IconTile icon={isReady ? 'shield-check' : 'shield-alert'} tone={isReady ? 'primary' : 'error'} size={64} />
        <View style={!isCompact && styles.fill}>
          <Text role="heading" variant="headlineSmall">
            {isReady
              ? t('alerts:readiness.summary.readyTitle')
              : t('alerts:readiness.summary.failedTitle', { count: failedCount })}
          </Text>
          <Text color="onSurfaceVariant">
            {isReady ? t('alerts:readiness.summary.readyMessage') : t('alerts:readiness.summary.failedMessage')}
          </Text>
        </View>
      </View>
      <View style={styles.progress}>
        <SegmentedProgress count={passedCount} total={total} label={progress} />
        <Text aria-hidden variant="bodySmall" color="onSurfaceVariant">
          {progress}
        </Text>
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing(2) },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  stack: { gap: spacing(1) },
  fill: { flex: 1 },
  progress: { gap: spacing(1) }
})
