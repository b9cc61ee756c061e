import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import Animated, { FadeIn } from 'react-native-reanimated'

import { useStyles } from '../../../ui'

// A chat usually loads within a few frames, and the outlines would only flash.
const DELAYED_FADE = FadeIn.delay(150).duration(150)

const OUTLINES = [
  { width: '62%', isOwn: false },
  { width: '48%', isOwn: false },
  { width: '56%', isOwn: true },
  { width: '70%', isOwn: false },
  { width: '44%', isOwn: true }
]

export function LoadingChat() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <Animated.View
      entering={DELAYED_FADE}
      accessible
      role="progressbar"
      aria-label={t('chat:list.loading')}
      style={styles.container}
    >
      {OUTLINES.map(({ width, isOwn }) => (
        <View key={width} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && <View style={styles.avatar} />}
          <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.incomingBubble, { width }]} />
        </View>
      ))}
    </Animated.View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', gap: spacing(1), overflow: 'hidden', padding: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: 32, height: 32, borderRadius: 16, backgroundColor: colors.surfaceVariant },
  bubble: { height: 60, borderRadius: radii.bubble },
  incomingBubble: { borderBottomLeftRadius: radii.bubbleTail, backgroundColor: colors.surfaceVariant },
  ownBubble: { borderBottomRightRadius: radii.bubbleTail, backgroundColor: colors.bubbleOutgoing }
})
