import { View } from 'react-native'

import { useStyles } from '../styles'
import { useIsCompact } from './hooks/useIsCompact'
import { IconTile } from './IconTile'
import { Illustration } from './Illustration'
import { Text } from './Text'

export function EmptyState({ illustration, icon, tone, title, message, style, children }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <View style={[styles.container, style]}>
      {illustration && <Illustration name={illustration} width={isCompact ? 140 : 280} style={styles.picture} />}
      {icon && <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 88} style={styles.picture} />}
      <Text role="heading" variant="headlineSmall" align="center">
        {title}
      </Text>
      {message && (
        <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing(1), padding: 16 },
  picture: { alignSelf: 'center', marginBottom: spacing(2) },
  actions: { gap: spacing(1.5), marginTop: spacing(2) }
})
