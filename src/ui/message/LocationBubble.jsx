import { Pressable, StyleSheet } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { describeMessage } from '../../i18n'
import { MINUTE_MS } from '../../tools/durations'
import { openNavigation } from '../../tools/externalLinks'
import { getDistanceMeters } from '../../tools/geometry'
import { Text, useFormat, useNotice, useNow, usePlatform } from '..'
import { MapLabel, MapPreview } from '../map'
import { useRelativePosition } from '../sos'
import { Bubble } from './Bubble'
import { BubbleButtons } from './BubbleButtons'
import { formatWrappableCoordinates } from './coordinates'
import { LocationTitle } from './LocationTitle'
import { useSender } from './useSender'

/** A shared position. After "Location unavailable" it is the sender's last known fix. */
export function LocationBubble(props) {
  const { message, onShowDetails } = props
  const { groupId, senderId, position, isLocationUnavailable } = message
  const { t } = useTranslation()
  const navigation = useNavigation()
  const platform = usePlatform()
  const showNotice = useNotice()
  const sender = useSender(message)
  const { formatAge, formatDistance } = useFormat()
  const now = useNow(MINUTE_MS)
  const relativePosition = useRelativePosition(message.isOwn ? null : position, now)

  // The label is refreshed once a minute, so it does not count seconds.
  const age = formatAge(now - position.at < MINUTE_MS ? now : position.at, now)
  const ageText = isLocationUnavailable ? t('chat:location.lastKnown', { age }) : age
  const description = [describeMessage(t, message), ageText, relativePosition?.label].filter(Boolean).join(', ')

  if (!onShowDetails) {
    return (
      <Bubble {...props} description={description}>
        <LocationTitle message={message} detail={ageText} />
        <Text>{formatWrappableCoordinates(position, t)}</Text>
      </Bubble>
    )
  }

  const openMap = () => navigation.navigate('GroupMap', { groupId, focus: { memberId: senderId, position } })
  const startNavigation = () =>
    openNavigation(platform, position, sender.name).catch(() => showNotice(t('sos:errors.noNavigationApp')))

  const map = (
    <Pressable accessible={false} onPress={openMap} onLongPress={() => onShowDetails(message.id)}>
      <MapPreview position={position} memberId={senderId} ownPosition={relativePosition?.origin} />
      {!isLocationUnavailable && <MapLabel title={age} style={styles.ageLabel} />}
      {relativePosition && (
        <MapLabel
          title={formatDistance(getDistanceMeters(relativePosition.origin, position))}
          detail={t('chat:location.fromYou')}
          separator=" "
          style={styles.distanceLabel}
        />
      )}
    </Pressable>
  )
  const buttons = [
    { icon: 'map-outline', label: t('chat:location.openMap'), onPress: openMap },
    { icon: 'navigation-variant-outline', label: t('chat:location.navigate'), onPress: startNavigation }
  ]

  return (
    <Bubble {...props} description={description} media={map} buttons={<BubbleButtons buttons={buttons} />}>
      {isLocationUnavailable && <LocationTitle message={message} detail={ageText} />}
    </Bubble>
  )
}

const styles = StyleSheet.create({
  ageLabel: { position: 'absolute', top: 8, right: 8 },
  distanceLabel: { position: 'absolute', bottom: 8, left: 8 }
})
