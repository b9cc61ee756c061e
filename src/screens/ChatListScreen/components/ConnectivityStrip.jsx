import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectConnectivity, selectRadioWaitReason } from '../../../store/connectivity'
import { selectTracker } from '../../../store/tracker'
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable, useAppTheme, useIsCompact, useStyles } from '../../../ui'

const ROUTE_DISCS = {
  internet: { icon: 'web', offIcon: 'web-off', fill: 'internet', content: 'onInternet' },
  radio: { icon: 'access-point', offIcon: 'access-point-off', fill: 'radioMarker', content: 'onRadioMarker' }
}
const FADE_IN = FadeIn.duration(200)

function getConnectivityKey({ internet, radio }) {
  if (internet) return radio ? 'both' : 'internet'
  return radio ? 'radio' : 'none'
}

export function ConnectivityStrip({ onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const connectivity = useSelector(selectConnectivity)
  const isRadioWaiting = useSelector(selectRadioWaitReason) !== null
  const hasTracker = useSelector(selectTracker) !== null
  const key = getConnectivityKey(connectivity)

  function getDetail() {
    if (key === 'internet' && hasTracker) return t('common:connectivity.trackerNotReady')
    if (key === 'radio' && isRadioWaiting) return t('common:connectivity.radioWaiting')
    return t(`common:connectivity.detail.${key}`)
  }

  const title = t(`common:connectivity.title.${key}`)
  const detail = getDetail()

  return (
    <Touchable
      label={`${title}. ${detail}`}
      accessibilityHint={t('common:connectivity.hint')}
      onPress={onPress}
      style={styles.strip}
    >
      <Animated.View key={key} entering={FADE_IN} style={[styles.content, isCompact && styles.compactContent]}>
        <View style={styles.discs}>
          <RouteDisc route="internet" isAvailable={connectivity.internet} />
          <RouteDisc route="radio" isAvailable={connectivity.radio} />
        </View>
        <View style={styles.texts}>
          <Text face="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" maxFontSizeMultiplier={isCompact ? 1 : MAX_BAR_FONT_SCALE}>
            {detail}
          </Text>
        </View>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </Animated.View>
    </Touchable>
  )
}

function RouteDisc({ route, isAvailable }) {
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)
  const { icon, offIcon, fill, content } = ROUTE_DISCS[route]

  return (
    <View style={[styles.disc, isAvailable ? { backgroundColor: colors[fill] } : styles.unavailableDisc]}>
      <Icon name={isAvailable ? icon : offIcon} size={22} color={isAvailable ? content : 'onSurfaceVariant'} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  strip: { borderTopWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 63,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 6
  },
  compactContent: { gap: 8, paddingLeft: 12, paddingRight: 4 },
  discs: { flexDirection: 'row', gap: 4 },
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  unavailableDisc: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  texts: { flex: 1 }
})
