import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppHeader, Button, InfoNote, usePermission } from '../../../ui'
import { describeError, IllustratedScreen } from '../../../ui/tracker'
import { useTrackerScan } from '../useTrackerScan'
import { BluetoothProblemPage } from './BluetoothProblemPage'
import { DeviceList } from './DeviceList'

const PERMISSION_PROBLEMS = { denied: 'needsPermission', blocked: 'unauthorized', unavailable: 'unsupported' }
const BLUETOOTH_PROBLEMS = { off: 'bluetoothOff', unauthorized: 'unauthorized', unsupported: 'unsupported' }
const SCAN_PROBLEMS = { locationOff: 'locationOff', unauthorized: 'unauthorized' }

export function ScanPage({ failedAttempt, onSelect }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const permission = usePermission('bluetooth')
  const { bluetoothState, devices, isFinished, error, restartScan } = useTrackerScan(permission.status === 'granted')

  const problem =
    PERMISSION_PROBLEMS[permission.status] ?? BLUETOOTH_PROBLEMS[bluetoothState] ?? SCAN_PROBLEMS[error?.reason]
  if (problem) return <BluetoothProblemPage problem={problem} permission={permission} onRetry={restartScan} />

  const hasFoundNothing = isFinished && devices.length === 0
  const actions = (
    <>
      {isFinished && (
        <Button
          label={t('tracker:pairing.searchAgain')}
          icon="refresh"
          variant={hasFoundNothing ? 'filled' : 'outlined'}
          onPress={restartScan}
        />
      )}
      <Button label={t('tracker:pairing.skip')} variant="text" size="medium" onPress={() => navigation.goBack()} />
    </>
  )

  return (
    <IllustratedScreen
      header={<AppHeader title={t('tracker:pairing.title')} />}
      actions={actions}
      title={t(hasFoundNothing ? 'tracker:pairing.nothingFound.title' : 'tracker:pairing.heading')}
      message={
        !failedAttempt && t(hasFoundNothing ? 'tracker:pairing.nothingFound.message' : 'tracker:pairing.message')
      }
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
    </IllustratedScreen>
  )
}
