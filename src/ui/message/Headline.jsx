import { StyleSheet, View } from 'react-native'

import { Icon, Text, useAppTheme } from '..'

const DISC_SIZE = 28

/** The large line of a preset message. With `discColor`, the icon is drawn on a disc. */
export function Headline({ icon, iconColor, discColor, text, color, face }) {
  const { colors } = useAppTheme()

  return (
    <View style={styles.row}>
      <View style={[styles.disc, { backgroundColor: colors[discColor] }]}>
        <Icon name={icon} size={discColor ? 18 : 26} color={iconColor} />
      </View>
      <Text variant="titleLarge" color={color} face={face} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 1 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2
  },
  text: { flexShrink: 1 }
})
