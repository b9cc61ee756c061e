import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Text, useStyles } from '../../../ui'

const OPERATOR_LANGUAGE = 'it'

/** A title and its detail in the user's language and, when that is not Italian, in Italian below it. */
export function BilingualText({ titleKey, detailKey, variant = 'titleMedium' }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)

  const renderLines = (lng, titleColor) => (
    <>
      <Text variant={variant} color={titleColor}>
        {t(titleKey, { lng })}
      </Text>
      {detailKey && <Text color="onSurfaceVariant">{t(detailKey, { lng })}</Text>}
    </>
  )

  return (
    <View style={styles.texts}>
      <View accessible>{renderLines(i18n.language, 'onSurface')}</View>
      {i18n.language !== OPERATOR_LANGUAGE && (
        <View accessible accessibilityLanguage={OPERATOR_LANGUAGE} style={styles.italian}>
          {renderLines(OPERATOR_LANGUAGE, 'primary')}
        </View>
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  texts: { flexShrink: 1, gap: spacing(1) },
  italian: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colors.primary }
})
