import { View } from 'react-native'

import { useStyles } from '../styles'
import { useIsCompact } from './hooks/useIsCompact'
import { Illustration } from './Illustration'
import { QrCode } from './QrCode'
import { Text } from './Text'

/** A QR code on a card, over a ridge that continues the header. Place it first in an unpadded Screen. */
export function QrCard({ title, caption, value, label }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <View>
      <Illustration name="invite" style={styles.backdrop} />
      <View style={[styles.card, isCompact && styles.wideCard]}>
        <View>
          <Text role="heading" variant="headlineSmall" align="center">
            {title}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {caption}
          </Text>
        </View>
        <QrCode value={value} label={label} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  backdrop: { position: 'absolute', top: 0, backgroundColor: colors.appBar },
  card: {
    gap: spacing(2),
    marginTop: 16,
    marginHorizontal: 32,
    paddingHorizontal: 16,
    paddingVertical: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  wideCard: { marginHorizontal: 16 }
})
