import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { HeaderAction } from './HeaderAction'
import { Text } from './Text'
import { Touchable } from './Touchable'

// The bar is fixed, so its text grows less than the scrolling content.
export const MAX_BAR_FONT_SCALE = 1.2

/** `onBack` replaces going back. `children` extend the header below the bar. */
export function AppHeader({
  title,
  subtitle,
  tone = 'default',

  onBack,
  onTitlePress,
  titleLabel,
  actions,
  children
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const styles = useStyles(createStyles)
  const isSos = tone === 'sos'

  const titles = (
    <>
      <Text
        role="heading"
        variant="titleLarge"
        color="onAppBar"
        numberOfLines={subtitle ? 1 : 2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text
          variant="bodySmall"
          color={isSos ? 'onSos' : 'onAppBarVariant'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </>
  )

  return (
    <View style={[isSos ? styles.sosHeader : styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <HeaderAction
          icon="arrow-left"
          label={t('common:actions.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />

        {onTitlePress ? (
          <Touchable label={titleLabel} onPress={onTitlePress} style={styles.titles}>
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions}
      </View>
      {children}
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  header: { backgroundColor: colors.appBar },
  sosHeader: { backgroundColor: colors.sos },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 4, paddingVertical: 4 },

  titles: { flex: 1, justifyContent: 'center', minHeight: 48, paddingRight: 4, borderRadius: radii.label }
})
