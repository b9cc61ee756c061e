import { View } from 'react-native'

import { useStyles } from '../styles'
import { useIsCompact } from './hooks/useIsCompact'
import { Illustration } from './Illustration'

const RING_WIDTH = 4

/**
 * A card in front of a panorama that continues the header. Place it first in an unpadded Screen.
 * `renderEmblem(size)` returns the rounded square that sits on its top edge.
 */
export function EmblemCard({ renderEmblem, children }) {
  const styles = useStyles(createStyles)
  const emblemSize = useIsCompact() ? 64 : 80
  const ringSize = emblemSize + 2 * RING_WIDTH

  return (
    <View>
      <Illustration name="panorama" style={styles.backdrop} />
      <View style={[styles.card, { marginTop: ringSize + 12 }]}>
        <View style={[styles.ring, { marginTop: -ringSize * 0.6, borderRadius: ringSize * 0.32 }]}>
          {renderEmblem(emblemSize)}
        </View>
        {children}
      </View>
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  backdrop: { position: 'absolute', top: 0 },
  card: {
    gap: spacing(2),
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingBottom: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  ring: { alignSelf: 'center', marginBottom: -spacing(1.5), padding: RING_WIDTH, backgroundColor: colors.surface }
})
