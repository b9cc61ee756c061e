import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AppHeader, Button, InfoNote, useIsCompact } from '../../../ui'
import { IllustratedScreen } from '../../../ui/tracker'

const PROBLEM_ICONS = {
  needsPermission: 'bluetooth',
  unauthorized: 'bluetooth-settings',
  bluetoothOff: 'bluetooth-off',
  unsupported: 'bluetooth-off',
  locationOff: 'map-marker-off-outline'
}

export function BluetoothProblemPage({ problem, permission, onRetry }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isCompact = useIsCompact()
  const needsPermission = problem === 'needsPermission'

  const actions = (
    <>
      {needsPermission && <Button label={t('tracker:pairing.allow')} onPress={permission.request} />}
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
    </>
  )

  return (
    <IllustratedScreen
      header={<AppHeader title={t('tracker:pairing.title')} />}
      title={t(`tracker:problemTitles.${problem}`)}
      message={!isCompact && t('tracker:pairing.benefit')}
      actions={actions}
    >
      <InfoNote tone={needsPermission ? 'muted' : 'radio'} icon={PROBLEM_ICONS[problem]}>
        {t(`tracker:problemMessages.${problem}`)}
      </InfoNote>
    </IllustratedScreen>
  )
}
