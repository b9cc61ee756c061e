import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Card, Icon, Text, useIsCompact, useStyles } from '../../../ui'

export function AnswerRow({ question, answer, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const changeLabel = t('tracker:setup.change')

  return (
    <Card
      tone="muted"
      padded={false}
      label={`${question}: ${answer}. ${changeLabel}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="check-circle" color="primary" />
      <View style={styles.texts}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {question}
        </Text>
        <Text face="medium">{answer}</Text>
      </View>
      {isCompact ? (
        <Icon name="pencil-outline" color="primary" />
      ) : (
        <Text face="medium" color="primary">
          {changeLabel}
        </Text>
      )}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: spacing(1.25) },
  texts: { flex: 1 }
})
