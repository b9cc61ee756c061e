import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { SignalBars, Text, Touchable, useFormat, useIsCompact } from '../../../ui'
import { NodeTag } from '../../../ui/map'
import { useOffsetText } from '../../../ui/map/panel'
import { getSignalLevel } from '../nodeEntries'
import { useNodeTexts } from '../useNodeTexts'

export function NodeRow({ entry, now, hasLongName, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const { formatDistance } = useFormat()
  const { node, shortName, offset, isOld } = entry
  const { heardText, signalText } = useNodeTexts(node, now)
  const offsetText = useOffsetText(offset) ?? t('maps:nodes.noDistance')
  const longName = hasLongName && node.longName

  const texts = (
    <View style={isCompact ? styles.fullWidthTexts : styles.texts}>
      {Boolean(longName) && (
        <Text face="medium" numberOfLines={1}>
          {longName}
        </Text>
      )}
      <Text {...(longName ? { variant: 'bodySmall', color: 'onSurfaceVariant' } : { face: 'medium' })}>
        {heardText}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {signalText}
      </Text>
    </View>
  )

  return (
    <Touchable
      label={[node.longName || shortName, offsetText, heardText, signalText].join(', ')}
      onPress={onPress}
      style={[styles.row, (isCompact || hasLongName) && styles.dividedRow]}
    >
      <View style={styles.line}>
        <NodeTag name={shortName} isOld={isOld} />
        {isCompact ? <View style={styles.texts} /> : texts}
        <SignalBars level={getSignalLevel(node.snr)} />
        <Text variant="titleMedium" face="bold" align="right" style={styles.distance}>
          {offset ? formatDistance(offset.distanceMeters) : '—'}
        </Text>
      </View>
      {isCompact && texts}
    </Touchable>
  )
}

const createStyles = ({ colors, fontScale }) => ({
  row: { justifyContent: 'center', minHeight: 56, paddingHorizontal: 16, paddingVertical: 7 },
  dividedRow: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  fullWidthTexts: { marginTop: 2 },
  distance: { minWidth: 56 * fontScale, marginLeft: -4 }
})
