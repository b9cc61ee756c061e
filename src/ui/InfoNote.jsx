import { View } from 'react-native'

import { useAppTheme, useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { TONES } from './tones'
import { Touchable } from './Touchable'

const PLAIN_TONE = { content: 'onSurfaceVariant' }

export function InfoNote({ icon = 'information-outline', tone = 'plain', title, action, style, children }) {
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)
  const { background, content } = tone === 'plain' ? PLAIN_TONE : TONES[tone]
  const boxStyle = background && [styles.box, { backgroundColor: colors[background] }]

  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.note, boxStyle, style]}>
      <Icon name={icon} color={content} />
      <View style={styles.texts}>
        {title && (
          <Text variant="titleMedium" color={content}>
            {title}
          </Text>
        )}
        {children && <Text color={content}>{children}</Text>}
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text face="bold" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ radii, spacing }) => ({
  note: { flexDirection: 'row', gap: 12, paddingHorizontal: 8 },
  box: { paddingHorizontal: 16, paddingVertical: spacing(1.5), borderRadius: radii.card },
  texts: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: 48,
    marginLeft: -8,
    marginBottom: -8,
    paddingHorizontal: 8,
    borderRadius: radii.input
  },
  actionLabel: { textDecorationLine: 'underline' }
})
