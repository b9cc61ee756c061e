import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon, Text, Touchable, useAppTheme, useIsCompact, useStyles } from '../../../ui'

const ACTIONS = [
  { key: 'create', icon: 'account-multiple-plus-outline', screen: 'CreateGroup' },
  { key: 'join', icon: 'qrcode-scan', screen: 'Join' },
  { key: 'tracker', icon: 'radio-handheld', screen: 'Tracker' },
  { key: 'settings', icon: 'cog-outline', screen: 'Settings' }
]

/** As in the system's tab bars, the labels keep their size; iOS magnifies them on a long press. */
export function ToolBar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isCompact = useIsCompact()
  const insets = useSafeAreaInsets()
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)

  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {ACTIONS.map(({ key, icon, screen }) => {
        const label = t(`common:chatList.toolBar.${key}`)
        return (
          <Touchable
            key={key}
            label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            rippleColor={colors.appBarRipple}
            onPress={() => navigation.navigate(screen)}
            style={[styles.action, !isCompact && styles.equalAction]}
          >
            <Icon name={icon} size={26} color="onAppBar" />
            <Text variant="labelSmall" color="onAppBar" allowFontScaling={false} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  bar: { flexDirection: 'row', paddingHorizontal: 4, backgroundColor: colors.appBar },
  equalAction: { flexBasis: 0 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 64,
    height: 62,
    paddingTop: 4,
    borderRadius: radii.card
  }
})
