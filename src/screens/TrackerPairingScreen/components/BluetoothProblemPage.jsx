import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppHeader, Button, EmptyState, Screen } from '../../../ui'

const PROBLEM_ICONS = {
  needsPermission: 'bluetooth-connect',
  unauthorized: 'bluetooth-settings',
  bluetoothOff: 'bluetooth-off',
  unsupported: 'bluetooth-off',
  locationOff: 'map-marker-off-outline'
}

export function BluetoothProblemPage({ problem, permission, onRetry }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const needsPermission = problem === 'needsPermission'

  return (
    <Screen header={<AppHeader title={t('tracker:pairing.title')} />}>
      <EmptyState
        icon={PROBLEM_ICONS[problem]}
        tone="radio"
        title={t(`tracker:problemTitles.${problem}`)}
        message={t(`tracker:problemMessages.${problem}`)}
      >
        {needsPermission && <Button label={t('tracker:pairing.allow')} icon="bluetooth" onPress={permission.request} />}
        {(needsPermission || problem === 'unauthorized') && (
          <Button
            label={t('common:actions.openSettings')}
            variant={needsPermission ? 'outlined' : 'filled'}
            onPress={permission.openSettings}
          />
        )}
        {problem === 'locationOff' && (
          <Button label={t('tracker:pairing.searchAgain')} icon="refresh" onPress={onRetry} />
        )}
        <Button label={t('tracker:pairing.skip')} variant="text" size="medium" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  )
}
