import { StyleSheet } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import Animated from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectGroupConnectivity } from '../../../store/connectivity'
import {
  AppHeader,
  HeaderAction,
  Icon,
  MAX_BAR_FONT_SCALE,
  ROUTE_ICONS,
  SosHeaderButton,
  Text,
  useIsCompact
} from '../../../ui'
import { useFadeOnChange } from '../../../ui/message'

function getConnectivityName(routes) {
  return routes.length > 1 ? 'both' : (routes[0] ?? 'none')
}

export function ChatHeader({ group }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isCompact = useIsCompact()
  const groupId = group.id
  const connectivity = useSelector((state) => selectGroupConnectivity(state, groupId))

  const routes = Object.keys(ROUTE_ICONS).filter((route) => connectivity[route])
  const icons = routes.length > 0 ? routes.map((route) => ROUTE_ICONS[route]) : ['cloud-off-outline']
  const connectivityTitle = t(`common:connectivity.title.${getConnectivityName(routes)}`)
  const fadeStyle = useFadeOnChange(connectivityTitle, groupId)
  const openGroupInfo = () => navigation.navigate('GroupInfo', { groupId })

  const subtitle = (
    <Animated.View style={[styles.subtitle, fadeStyle]}>
      {(!isCompact || routes.length === 1) &&
        icons.map((icon) => <Icon key={icon} name={icon} size={16} color="onAppBarVariant" />)}
      <Text
        variant="bodySmall"
        color="onAppBarVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.subtitleText}
      >
        {connectivityTitle}
      </Text>
    </Animated.View>
  )

  // The title opens Group info too, so a narrow header gives it the width of that button.
  return (
    <AppHeader
      title={group.name}
      subtitle={subtitle}
      titleLabel={[group.name, connectivityTitle, t('chat:header.groupInfo')].join(', ')}
      onTitlePress={openGroupInfo}
      actions={
        <>
          <HeaderAction
            icon="map-outline"
            label={t('chat:header.groupMap')}
            onPress={() => navigation.navigate('GroupMap', { groupId })}
          />
          <SosHeaderButton groupId={groupId} />
          {!isCompact && (
            <HeaderAction icon="dots-vertical" label={t('chat:header.groupInfo')} onPress={openGroupInfo} />
          )}
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  subtitleText: { flexShrink: 1 }
})
