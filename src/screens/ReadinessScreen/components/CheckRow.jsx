import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { fixReadinessCheck } from '../../../store/readiness'
import { Button, ListRow, Text, useSingleFlight, useStyles } from '../../../ui'
import { StatusIcon } from './StatusIcon'

/** One setting of the phone. Unless it has passed, the row says what is at risk and leads to the fix. */
export function CheckRow({ check: { name, status } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const [fixCheck] = useSingleFlight(() => dispatch(fixReadinessCheck(name)), {
    errorMessage: t('alerts:readiness.error.settings')
  })

  const advice = (
    <View style={styles.advice}>
      <Text color="onSurfaceVariant">{t(`alerts:readiness.advice.${name}`)}</Text>
      <Button
        label={t(`alerts:readiness.fix.${name}`)}
        variant={status === 'failed' ? 'filled' : 'outlined'}
        size="medium"
        onPress={fixCheck}
        style={styles.button}
      />
    </View>
  )

  const isPassed = status === 'passed'
  return (
    <ListRow
      leading={<StatusIcon status={status} />}
      title={isPassed ? t(`alerts:readiness.passed.${name}`) : t(`alerts:readiness.problem.${name}`)}
      description={isPassed ? undefined : advice}
      style={!isPassed && styles.expandedRow}
    />
  )
}

const createStyles = ({ spacing }) => ({
  expandedRow: { alignItems: 'flex-start', paddingVertical: spacing(2) },
  advice: { gap: spacing(1.5) },
  button: { alignSelf: 'flex-start', maxWidth: '100%' }
})
