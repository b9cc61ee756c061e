import { View } from 'react-native'

import { Text } from '../..'
import { useStyles } from '../../../styles'

// The header does not scroll, so large text would leave no room for the list.
const MAX_FONT_SCALE = 1.15

export function PanelHeader({ leading, title, titleColor = 'primary', caption, children }) {
  const styles = useStyles(createStyles)
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 2 }

  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.texts}>
        <Text {...textProps} role="heading" variant="titleSmall" color={titleColor}>
          {title}
        </Text>
        {caption && (
          <Text {...textProps} variant="bodySmall" color="onSurfaceVariant">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

const createStyles = () => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 58,
    paddingHorizontal: 16,
    paddingVertical: 4
  },
  texts: { flex: 1 }
})
