import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectNodeCount } from '../../../store/nodes'
import { reconnectionRequested } from '../../../store/tracker'
import {
  Button,
  Divider,
  EmblemCard,
  Icon,
  IconTile,
  Spinner,
  Text,
  useIsCompact,
  usePlatform,
  useStyles
} from '../../../ui'
import { StatusFigures } from './StatusFigures'

const BUSY_STATUSES = ['connecting', 'configuring']
const RETRYABLE_STATUSES = ['searching', 'pairingFailed', 'staleBond']
const STATUS_ICONS = {
  connected: 'check-circle',
  pairingFailed: 'dialpad',
  staleBond: 'link-variant-off',
  unauthorized: 'bluetooth-settings'
}

export function StatusCard({ tracker, status }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { permissions } = usePlatform()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const nodeCount = useSelector(selectNodeCount)
  const isConnected = status === 'connected'
  const statusColor = isConnected ? 'primary' : 'onSurfaceVariant'

  return (
    <EmblemCard
      renderEmblem={(size) => <IconTile icon="radio-handheld" tone={isConnected ? 'radio' : 'muted'} size={size} />}
    >
      <View>
        <Text role="heading" variant={isCompact ? 'titleLarge' : 'headlineSmall'} face="slabBold" align="center">
          {tracker.name}
        </Text>
        <View aria-live="polite" style={styles.status}>
          {BUSY_STATUSES.includes(status) ? (
            <Spinner size={18} />
          ) : (
            <Icon name={STATUS_ICONS[status] ?? 'bluetooth-off'} size={18} color={statusColor} />
          )}
          <Text face="medium" color={statusColor} style={styles.statusText}>
            {t(`tracker:status.${status}`)}
          </Text>
        </View>
      </View>
      <Divider />
      {isConnected ? (
        <StatusFigures tracker={tracker} nodeCount={nodeCount} />
      ) : (
        <Text color="onSurfaceVariant" align="center">
          {t(`tracker:statusDetails.${status}`)}
        </Text>
      )}
      {RETRYABLE_STATUSES.includes(status) && (
        <Button
          label={t('tracker:connectNow')}
          variant="tonal"
          size="medium"
          onPress={() => dispatch(reconnectionRequested())}
        />
      )}
      {status === 'unauthorized' && (
        <Button
          label={t('common:actions.openSettings')}
          variant="tonal"
          size="medium"
          onPress={() => permissions.openSettings()}
        />
      )}
    </EmblemCard>
  )
}

const createStyles = () => ({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  statusText: { flexShrink: 1 }
})
