import { memo } from 'react'
import { View } from 'react-native'

import { useAppTheme, useStyles } from '../../../styles'
import { getInitials } from '../../../tools/text'
import { Icon, Text } from '../..'
import { getMarkerColor, withOpacity } from '../colors'
import { getSymbolKind, SYMBOL_SIZES } from '../layout/symbols'
import { NodeTag } from '../NodeTag'

const SHADOW = '0 1px 4px rgba(0, 0, 0, 0.35)'

const getHalo = (color, width) => ({ boxShadow: `0 0 0 ${width}px ${withOpacity(color, 0.26)}, ${SHADOW}` })

/** The symbol of a cluster of one or more markers. An old position is hollow and dashed. */
export const MarkerSymbol = memo(function MarkerSymbol({ cluster, isSelected }) {
  const styles = useStyles(createStyles)
  const { colors } = useAppTheme()
  const kind = getSymbolKind(cluster)
  const [marker] = cluster.markers
  const isOld = cluster.markers.every((clusteredMarker) => clusteredMarker.isOld)

  if (kind === 'node') {
    const haloStyle = isSelected && getHalo(colors.radio, 6)
    return <NodeTag name={marker.name} isOld={isOld} style={[styles.node, !isOld && styles.outlined, haloStyle]} />
  }

  if (kind === 'sos') {
    return (
      <View style={[styles.disc, styles.sos, getHalo(colors.sosText, 10)]}>
        <Icon name="alert-octagon" size={24} color={colors.onSos} />
      </View>
    )
  }

  function getPalette() {
    if (kind === 'member') return { fill: getMarkerColor(colors, marker), text: colors.onMember }
    if (marker.kind === 'node') return { fill: colors.radioMarker, text: colors.onRadioMarker, hollow: colors.radio }
    return { fill: colors.primary, text: colors.onPrimary }
  }

  const { fill, text, hollow = fill } = getPalette()
  return (
    <View
      style={[
        styles.disc,
        isOld ? [styles.old, { borderColor: hollow }] : { backgroundColor: fill },
        (isSelected || kind === 'cluster') && getHalo(fill, isSelected ? 8 : 5)
      ]}
    >
      <Text
        variant="titleLarge"
        face={kind === 'cluster' ? 'bold' : 'slabBold'}
        color={isOld ? hollow : text}
        maxFontSizeMultiplier={1}
        style={cluster.markers.length > 99 ? styles.smallText : styles.text}
      >
        {kind === 'cluster' ? cluster.markers.length : getInitials(marker.name, 1)}
      </Text>
    </View>
  )
})

const createStyles = ({ colors }) => ({
  disc: {
    ...SYMBOL_SIZES.member,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SYMBOL_SIZES.member.width / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    boxShadow: SHADOW
  },
  text: { fontSize: 18 },
  smallText: { fontSize: 15 },
  old: { borderWidth: 2.5, borderStyle: 'dashed', backgroundColor: colors.surface },
  sos: { borderColor: colors.onSos, backgroundColor: colors.sos },
  node: { ...SYMBOL_SIZES.node, boxShadow: SHADOW },
  outlined: { borderColor: colors.surface }
})
