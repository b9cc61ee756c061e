import { StyleSheet } from 'react-native'

import Animated from 'react-native-reanimated'

import { IconLine } from './IconLine'
import { TimeAndRoutes } from './TimeAndRoutes'
import { useFadeOnChange } from './useFadeOnChange'

export function BubbleFooter({ messageId, time, routes, status, style }) {
  const fadeStyle = useFadeOnChange(`${routes.join()} ${status?.text}`, messageId)

  return (
    <Animated.View style={[styles.footer, style, fadeStyle]}>
      {time && <TimeAndRoutes time={time} routes={routes} />}
      {status && <IconLine icon={status.icon} color={status.color} text={status.text} face="medium" />}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    rowGap: 2
  }
})
