import { View } from 'react-native'

import { Icon, Text, Touchable, useStyles } from '..'

/** Buttons along the lower edge of a bubble. They stack when their labels do not fit side by side. */
export function BubbleButtons({ buttons }) {
  const styles = useStyles(createStyles)

  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {buttons.map(({ icon, label, onPress }) => (
          <Touchable key={icon} label={label} onPress={onPress} style={styles.button}>
            <Icon name={icon} size={22} color="primary" />
            <Text face="medium" color="primary" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

// Each button has a top and a left border. The negative margin hides the left border of the first in a line.
const createStyles = ({ colors }) => ({
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1 },
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.surfaceDisabled
  },
  label: { flexShrink: 1 }
})
