import { View } from 'react-native'

import { IconTile, Text, useIsCompact } from '../..'
import { useStyles } from '../../../styles'

/** An empty state that fits the panel. `children` are its buttons. */
export function PanelMessage({ icon, tone, title, message, children }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {!isCompact && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <Text variant="titleMedium">{title}</Text>
          <Text color="onSurfaceVariant">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing(2), paddingHorizontal: 16, paddingVertical: spacing(1) },
  row: { flexDirection: 'row', gap: 16 },
  texts: { flex: 1, gap: 2 }
})
