import { View } from 'react-native'

import { useStyles } from '..'

/** Continues the header's colour into the scrolling content, so that large text never fills the screen. */
export function SosHero({ isActive, children }) {
  const styles = useStyles(createStyles)

  return <View style={[styles.hero, isActive && styles.activeHero]}>{children}</View>
}

const createStyles = ({ colors, spacing }) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: -spacing(2),
    marginHorizontal: -16,
    paddingTop: spacing(0.5),
    paddingHorizontal: 16,
    paddingBottom: spacing(2),
    backgroundColor: colors.appBar
  },
  activeHero: { backgroundColor: colors.sos }
})
