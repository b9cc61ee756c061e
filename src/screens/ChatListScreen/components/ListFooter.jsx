import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectHasReadinessProblem } from '../../../store/readiness'
import { Card, Icon, IconTile, ListRow, Text, useIsCompact, useStyles } from '../../../ui'

export function ListFooter() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const hasReadinessProblem = useSelector(selectHasReadinessProblem)

  return (
    <View style={styles.footer}>
      {hasReadinessProblem && (
        <Card padded={false}>
          <ListRow
            leading={!isCompact && <IconTile icon="bell-alert-outline" tone="sos" size={44} />}
            title={t('common:settings.readiness.problem')}
            description={t('common:chatList.checkReadiness')}
            onPress={() => navigation.navigate('Readiness')}
          />
        </Card>
      )}
      <View style={styles.note}>
        <Icon name="lock-outline" size={16} color="onSurfaceVariant" />
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.noteText}>
          {t('common:chatList.encrypted')}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  footer: { gap: spacing(1), paddingHorizontal: 16, paddingVertical: spacing(1) },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: spacing(2) },
  noteText: { flexShrink: 1 }
})
