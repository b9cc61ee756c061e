import { ScrollView } from 'react-native'

import { useTranslation } from 'react-i18next'

import { QUICK_MESSAGES } from '../../../protocol/quickMessages'
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable, useStyles } from '../../../ui'

const HIT_SLOP = 4

export function QuickMessageChips({ onSelect }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.row}
    >
      {QUICK_MESSAGES.map(({ key, icon }) => {
        const text = t(`messages:quick.${key}`)
        return (
          <Touchable
            key={key}
            label={t('chat:composer.sendQuick', { text })}
            hitSlop={HIT_SLOP}
            onPress={() => onSelect(key)}
            style={styles.chip}
          >
            <Icon name={icon} size={22} color="primary" />
            <Text face="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {text}
            </Text>
          </Touchable>
        )
      })}
    </ScrollView>
  )
}

const createStyles = ({ colors, radii }) => ({
  row: { gap: 8, paddingHorizontal: 12, paddingTop: HIT_SLOP, paddingBottom: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingLeft: 12,
    paddingRight: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface
  }
})
