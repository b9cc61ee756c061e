import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable, useAnnouncement, useIsCompact, useStyles } from '..'

export function SosBannerRow({ title, detail, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  useAnnouncement(title)

  return (
    <Touchable label={`${title}. ${detail}`} onPress={onPress} style={[styles.row, isCompact && styles.compactRow]}>
      {!isCompact && <Icon name="alert-octagon" size={32} color="onSos" />}
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'titleSmall' : 'titleLarge'}
          face="slabBold"
          color="onSos"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant={isCompact ? 'bodySmall' : 'bodyMedium'} color="onSos" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {detail}
        </Text>
      </View>
      {isCompact ? (
        <Icon name="chevron-right" color="onSos" />
      ) : (
        <View style={styles.pill}>
          <Text face="bold" color="sos" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('sos:banner.open')}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

const createStyles = ({ colors, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.backdrop
  },
  compactRow: { gap: 4, paddingRight: 8, paddingVertical: 6 },
  texts: { flex: 1 },
  pill: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.onSos
  }
})
