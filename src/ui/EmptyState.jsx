import { View } from 'react-native'

import { useStyles } from '../styles'
import { useIsCompact } from './hooks/useIsCompact'
import { IconTile } from './IconTile'
import { Illustration } from './Illustration'
import { Text } from './Text'

/** Shows an `illustration`, or an `icon` in front of a small landscape. */
export function EmptyState({ illustration, icon, tone, title, message, children }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <View style={styles.container}>
      <View style={isCompact ? styles.compactPicture : styles.picture}>
        {illustration && <Illustration name={illustration} width={isCompact ? 112 : 280} />}
        {icon && !isCompact && <Illustration name="landscape" width={220} style={styles.landscape} />}
        {icon && (
          <View style={!isCompact && styles.ring}>
            <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 72} />
          </View>
        )}
      </View>
      <Text role="heading" variant={isCompact ? 'titleLarge' : 'headlineSmall'} face="slabBold" align="center">
        {title}
      </Text>
      {message && (
        <Text
          variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
          color="onSurfaceVariant"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      )}
      {children && <View style={isCompact ? styles.compactActions : styles.actions}>{children}</View>}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 16 },
  picture: { alignItems: 'center', marginBottom: spacing(2) },
  compactPicture: { alignItems: 'center' },
  landscape: { marginBottom: -56 },
  ring: { marginBottom: -8, padding: 5, borderRadius: 29, backgroundColor: colors.background },
  message: { alignSelf: 'center', maxWidth: 326 },
  actions: { gap: spacing(1.5), marginTop: spacing(2) },
  compactActions: { gap: 8, marginTop: 8 }
})
