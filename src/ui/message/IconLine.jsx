import { View } from 'react-native'

import { Icon, Text, useStyles } from '..'

const ICON_SIZE = 16

/** Metadata text after a small icon, which stays beside the first line when the text wraps. */
export function IconLine({ icon, text, color = 'onSurfaceVariant', face, style }) {
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.line, style]}>
      <Icon name={icon} size={ICON_SIZE} color={color} style={styles.icon} />
      <Text variant="bodySmall" color={color} face={face} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const createStyles = ({ fonts, fontScale }) => ({
  line: { flexDirection: 'row', flexShrink: 1, gap: 4 },
  icon: { marginTop: (fonts.bodySmall.lineHeight * fontScale - ICON_SIZE) / 2 },
  text: { flexShrink: 1 }
})
