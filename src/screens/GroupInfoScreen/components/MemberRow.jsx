import { StyleSheet, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getMemberName } from '../../../i18n'
import { MINUTE_MS } from '../../../tools/durations'
import { Icon, ListRow, MemberAvatar, Tag, Text, useFormat, useNow } from '../../../ui'

/** A member with a known position opens on the map. */
export function MemberRow({ groupId, member }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatAge } = useFormat()
  const now = useNow(MINUTE_MS)
  const { memberId, lastHeardAt, lastPosition } = member
  const isCompanion = member.source === 'radio'

  const description = (
    <View style={styles.details}>
      {lastHeardAt !== null && (
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.shrinking}>
          {t('common:groupInfo.lastHeard', { age: formatAge(lastHeardAt, now) })}
        </Text>
      )}
      {isCompanion && <Tag tone="radio" icon="access-point" label={t('common:groupInfo.radioOnly')} />}
      {!isCompanion && member.nodeNumber !== null && (
        <Tag icon="radio-handheld" label={t('common:groupInfo.hasTracker')} />
      )}
    </View>
  )
  const showOnMap = () => navigation.navigate('GroupMap', { groupId, focus: { memberId, position: lastPosition } })

  return (
    <ListRow
      leading={<MemberAvatar memberId={memberId} name={member.displayName} />}
      title={getMemberName(t, member)}
      description={description}
      trailing={lastPosition && <Icon name="map-marker-outline" color="primary" />}
      accessibilityHint={lastPosition ? t('common:groupInfo.showOnMap') : undefined}
      onPress={lastPosition ? showOnMap : undefined}
    />
  )
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  shrinking: { flexShrink: 1 }
})
