import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button, Spinner, useStyles } from '../../../ui'
import { IconLine } from '../../../ui/message'

/** What precedes the oldest loaded message. */
export function ListStart({ hasOlder, hasFailed, onRetry }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.container}>
      {hasOlder && !hasFailed && <Spinner />}
      {hasOlder && hasFailed && (
        <Button variant="tonal" size="medium" icon="refresh" label={t('chat:list.loadOlder')} onPress={onRetry} />
      )}
      {!hasOlder && <IconLine icon="lock-outline" text={t('chat:list.encrypted')} />}
    </View>
  )
}

// One height for all three states, so that the messages stay in place when the last page arrives.
const createStyles = ({ spacing }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: spacing(8),
    paddingHorizontal: 24
  }
})
