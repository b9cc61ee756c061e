import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useIsCompact } from '..'
import { MapLabel } from '../map'

/** "1.2 km from you · 8 min ago" in the lower left corner of a map preview. Either value can be null. */
export function MapCaption({ distance, age }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  if (!distance && !age) return null

  const hasFromYou = !(isCompact && age)
  const detail = [hasFromYou && t('chat:location.fromYou'), age].filter(Boolean).join(' · ')
  return (
    <View style={styles.caption}>
      {distance ? (
        <MapLabel title={distance} detail={detail} separator={hasFromYou ? ' ' : ' · '} />
      ) : (
        <MapLabel title={age} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ caption: { position: 'absolute', bottom: 8, left: 8 } })
