import { View } from 'react-native'

import { Button, Icon, Text, useIsCompact } from '../..'
import { useAppTheme, useStyles } from '../../../styles'
import { TONES } from '../../tones'

/** A status above the list, low enough to leave rows visible on a small phone. `action` holds a Button's props. */
export function PanelNote({ icon, tone, title, detail, action }) {
  const styles = useStyles(createStyles)
  const { colors } = useAppTheme()
  const isCompact = useIsCompact()
  const { background, content } = TONES[tone]

  return (
    <View style={[styles.note, { backgroundColor: colors[background] }]}>
      {!(isCompact && action) && <Icon name={icon} color={content} />}
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="labelMedium" color={content}>
          {title}
        </Text>
        {detail && (
          <Text variant="bodySmall" color={content}>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button variant="text" size="medium" style={styles.action} {...action} />}
    </View>
  )
}

const createStyles = ({ radii }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    marginHorizontal: 16,
    marginVertical: 4,
    paddingHorizontal: 12,
    borderRadius: radii.card
  },
  texts: { flex: 1, paddingVertical: 6 },
  action: { marginHorizontal: -12, paddingHorizontal: 12 }
})
