import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, InfoNote, usePermission, useStyles } from '../../../ui'
import { describeError } from '../../../ui/tracker'
import { useTrackerScan } from '../useTrackerScan'
import { BluetoothProblemPage } from './BluetoothProblemPage'
import { DeviceList } from './DeviceList'
import { PairingLayout } from './PairingLayout'

const PERMISSION_PROBLEMS = { denied: 'needsPermission', blocked: 'unauthorized', unavailable: 'unsupported' }
const BLUETOOTH_PROBLEMS = { off: 'bluetoothOff', unauthorized: 'unauthorized', unsupported: 'unsupported' }
const SCAN_PROBLEMS = { locationOff: 'locationOff', unauthorized: 'unauthorized' }

export function ScanPage({ failedAttempt, onSelect }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const permission = usePermission('bluetooth')
  const { bluetoothState, devices, isFinished, error, restartScan } = useTrackerScan(permission.status === 'granted')

  const problem =
    PERMISSION_PROBLEMS[permission.status] ?? BLUETOOTH_PROBLEMS[bluetoothState] ?? SCAN_PROBLEMS[error?.reason]
  if (problem) return <BluetoothProblemPage problem={problem} permission={permission} onRetry={restartScan} />

  const hasFoundNothing = isFinished && devices.length === 0
  const searchButton = (
    <Button
      label={t('tracker:pairing.searchAgain')}
      icon="refresh"
      variant={hasFoundNothing ? 'filled' : 'outlined'}
      onPress={restartScan}
    />
  )

  return (
    <PairingLayout
      title={t(hasFoundNothing ? 'tracker:pairing.nothingFound.title' : 'tracker:pairing.heading')}
      message={t(hasFoundNothing ? 'tracker:pairing.nothingFound.message' : 'tracker:pairing.message')}
    >
      {failedAttempt && (
        <InfoNote
          tone="error"
          icon="alert-circle"
          title={t('tracker:pairing.failed', { name: failedAttempt.device.name })}
        >
          {describeError(t, failedAttempt.error)}
        </InfoNote>
      )}
      {hasFoundNothing ? (
        <InfoNote tone="muted" icon="cellphone-link">
          {t('tracker:pairing.nothingFound.hint')}
        </InfoNote>
      ) : (
        <DeviceList devices={devices} isScanning={!isFinished} onSelect={onSelect} />
      )}
      {devices.length > 0 && !failedAttempt && <InfoNote>{t('tracker:pairing.hint')}</InfoNote>}
      <View style={styles.actions}>
        {isFinished && searchButton}
        <Button label={t('tracker:pairing.skip')} variant="text" size="medium" onPress={() => navigation.goBack()} />
      </View>
    </PairingLayout>
  )
}

const createStyles = ({ spacing }) => ({
  actions: { gap: spacing(1), marginTop: 'auto' }
})
