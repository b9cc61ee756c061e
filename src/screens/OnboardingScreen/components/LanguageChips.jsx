import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { LANGUAGES } from '../../../i18n'
import { selectProfile, setLanguage } from '../../../store/profile'
import { Icon, Text, Touchable, useSingleFlight, useStyles } from '../../../ui'

export function LanguageChips() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { language } = useSelector(selectProfile)
  const [chooseLanguage] = useSingleFlight((code) => dispatch(setLanguage(code)))

  return (
    <View style={styles.section}>
      <Text variant="titleSmall">{t('common:onboarding.language')}</Text>
      <View role="radiogroup" aria-label={t('common:onboarding.language')} style={styles.chips}>
        {LANGUAGES.map(({ code, name }) => {
          const isSelected = code === language
          return (
            <Touchable
              key={code}
              role="radio"
              label={name}
              aria-checked={isSelected}
              accessibilityLanguage={code}
              onPress={() => chooseLanguage(code)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              {isSelected && <Icon name="check" size={18} color="onPrimaryContainer" />}
              <Text face="medium" color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
                {name}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const createStyles = ({ colors, fontScale, radii, spacing }) => ({
  section: { gap: spacing(1) },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Equal bases keep the chips still when the check mark moves.
  chip: {
    flexBasis: 100 * fontScale,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface
  },
  selectedChip: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer }
})
