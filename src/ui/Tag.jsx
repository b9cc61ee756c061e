import { View } from 'react-native'

import { useAppTheme, useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { TONES } from './tones'

const PENDING_TONE = { content: 'onSurfaceVariant' }

export function Tag({ label, icon, tone = 'muted', style }) {
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)
  const isPending = tone === 'pending'
  const { background, content } = isPending ? PENDING_TONE : TONES[tone]

  return (
    <View style={[styles.tag, isPending ? styles.pending : { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <Text variant={isPending ? 'labelMedium' : 'labelSmall'} color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 20,
    paddingHorizontal: 8,
    borderRadius: radii.card
  },
  pending: { minHeight: 28, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  label: { flexShrink: 1 }
})
