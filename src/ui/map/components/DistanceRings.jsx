import { Circle, Path } from 'react-native-svg'

import { useAppTheme } from '../../../styles'
import { getGroundColors } from '../colors'

const TICK_COUNT = 24
const TICKS_PER_COMPASS_POINT = 3

function getTickPath(center, radius) {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const radians = (index / TICK_COUNT) * 2 * Math.PI
    const length = index % TICKS_PER_COMPASS_POINT === 0 ? 9 : 4
    const [east, north] = [Math.sin(radians), Math.cos(radians)]
    return `M${center.x + radius * east} ${center.y - radius * north}l${-length * east} ${length * north}`
  }).join('')
}

/** Rings of equal distance around `center`. With `hasTicks`, each has a tick every 15° of bearing. */
export function DistanceRings({ center, rings, hasTicks = false }) {
  const theme = useAppTheme()
  const strokeProps = { stroke: theme.colors.primary, strokeOpacity: 0.36 }
  const { ringTint } = getGroundColors(theme)

  return (
    <>
      {[...rings].reverse().map(({ radius }, index) => (
        <Circle key={index} cx={center.x} cy={center.y} r={radius} fill={ringTint} {...strokeProps} />
      ))}
      {hasTicks && <Path d={rings.map(({ radius }) => getTickPath(center, radius)).join('')} {...strokeProps} />}
    </>
  )
}
