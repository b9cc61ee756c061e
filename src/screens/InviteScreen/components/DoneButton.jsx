import { useTranslation } from 'react-i18next'

import { MAX_BAR_FONT_SCALE, Text, Touchable, useStyles } from '../../../ui'

export function DoneButton({ onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <Touchable label={t('common:actions.done')} hitSlop={4} onPress={onPress} style={styles.button}>
      <Text face="medium" color="onAppBarAction" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('common:actions.done')}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ colors, radii }) => ({
  button: {
    justifyContent: 'center',
    height: 40,
    marginRight: 12,
    paddingHorizontal: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.appBarAction
  }
})
