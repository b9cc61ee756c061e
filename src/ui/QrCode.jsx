import { View } from 'react-native'

import QRCode from 'react-native-qrcode-svg'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { useStyles } from '../styles'

const MAX_SIZE = 280
const SCREEN_MARGIN = 44
const QUIET_ZONE = 18

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label }) {
  const styles = useStyles(createStyles)
  const { width } = useSafeAreaFrame()
  const outerSize = Math.min(MAX_SIZE, width - 2 * SCREEN_MARGIN)

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode value={value} size={outerSize - 2 * QUIET_ZONE} ecl="L" color="#000000" backgroundColor="#FFFFFF" />
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  frame: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: '#FFFFFF'
  }
})
