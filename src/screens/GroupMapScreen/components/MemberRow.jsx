import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { getCompassPoint } from '../../../tools/geometry'
import { Icon, MemberAvatar, RouteBadge, Tag, Text, Touchable, useFormat, useIsCompact } from '../../../ui'
import { BearingArrow, useOffsetText } from '../../../ui/map/panel'
import { describePositionAge } from '../describePositionAge'

export function MemberRow({ entry, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const { formatDistance } = useFormat()
  const { id, name, position, route, offset, isOld, isSos } = entry
  const offsetText = useOffsetText(offset)
  const ageText = describePositionAge(t, entry)
  const label = [name, isSos && t('maps:group.sos'), offsetText, ageText].filter(Boolean).join(', ')

  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <MemberAvatar memberId={id} name={name} isHollow={isOld || !position} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="titleMedium" numberOfLines={1} style={styles.shrinking}>
            {name}
          </Text>
          {isSos && <Tag tone="sos" icon="alert-octagon" label={t('maps:group.sos')} />}
        </View>
        <View style={styles.line}>
          {route && <RouteBadge route={route} />}
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.shrinking}>
            {isCompact ? describePositionAge(t, entry, '\n') : ageText}
          </Text>
        </View>
      </View>
      {offset && (
        <View style={styles.offset}>
          <Text variant="titleMedium" face="bold">
            {formatDistance(offset.distanceMeters)}
          </Text>
          <View style={styles.line}>
            <BearingArrow bearingDegrees={offset.bearingDegrees} size={14} />
            <Text variant="labelSmall" color="onSurfaceVariant">
              {t(`maps:compass.${getCompassPoint(offset.bearingDegrees)}`)}
            </Text>
          </View>
        </View>
      )}
      {!isCompact && <Icon name="chevron-right" color="onSurfaceVariant" style={styles.chevron} />}
    </Touchable>
  )
}

const createStyles = () => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 5
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  offset: { alignItems: 'flex-end' },
  chevron: { marginLeft: -6, marginRight: -6 }
})
