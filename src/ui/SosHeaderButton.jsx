import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../styles'
import { MAX_BAR_FONT_SCALE } from './AppHeader'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Opens the SOS screen. It never sends an alert. */
export function SosHeaderButton({ groupId, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)

  return (
    <Touchable
      label={t('common:sosButton.label')}
      hitSlop={4}
      onPress={() => navigation.navigate('Sos', { groupId })}
      style={[styles.button, style]}
    >
      <Text face="bold" color="onSos" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('common:sosButton.text')}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ colors, radii }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 44,
    marginLeft: 4,
    marginRight: 8,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onSos,
    backgroundColor: colors.sos
  }
})
