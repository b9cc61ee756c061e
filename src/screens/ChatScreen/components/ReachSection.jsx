import { View } from 'react-native'

import { Icon, Text, useStyles } from '../../../ui'

export function ReachSection({ icon, title, color = 'onSurfaceVariant', hasDivider = false, children }) {
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.section, hasDivider && styles.divided]}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color={color} />
        <Text role="heading" variant="titleSmall" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  )
}

// The negative margin extends the divider over the sheet's padding.
const createStyles = ({ colors, spacing }) => ({
  section: { gap: 4 },
  divided: {
    marginHorizontal: -16,
    marginTop: -spacing(1),
    paddingHorizontal: 16,
    paddingTop: spacing(2),
    borderTopWidth: 1,
    borderColor: colors.outlineVariant
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 }
})
