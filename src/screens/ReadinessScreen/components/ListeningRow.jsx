import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsListeningEnabled, selectReadinessChecks, setListeningEnabled } from '../../../store/readiness'
import { SwitchRow, Text, useIsCompact, usePlatform, useSingleFlight, useStyles } from '../../../ui'
import { StatusIcon } from './StatusIcon'

function getDescriptionKey({ os, isEnabled, status }) {
  if (isEnabled && status === 'failed') return 'needsLocation'
  return os + (isEnabled ? 'On' : 'Off')
}

export function ListeningRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const { os } = usePlatform().config
  const isEnabled = useSelector((state) => selectIsListeningEnabled(state, os))
  const { status } = useSelector(selectReadinessChecks).find(({ name }) => name === 'listening')
  const [changeListening] = useSingleFlight((value) => dispatch(setListeningEnabled(value)))
  const descriptionKey = getDescriptionKey({ os, isEnabled, status })

  // The description sits below the switch, where it has the row's full width.
  return (
    <View>
      <SwitchRow
        leading={isCompact ? null : <StatusIcon status={status} />}
        title={t('alerts:readiness.listening.title')}
        value={isEnabled}
        onValueChange={changeListening}
      />
      <View style={styles.description}>
        <View style={styles.iconColumn}>{isCompact && <StatusIcon status={status} />}</View>
        <Text color="onSurfaceVariant" style={styles.fill}>
          {t(`alerts:readiness.listening.${descriptionKey}`)}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  description: { flexDirection: 'row', gap: 16, marginTop: -4, paddingHorizontal: 16, paddingBottom: spacing(2) },
  iconColumn: { width: 24 },
  fill: { flex: 1 }
})
