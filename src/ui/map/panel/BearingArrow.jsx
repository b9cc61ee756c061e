import Svg, { Path } from 'react-native-svg'

import { useAppTheme } from '../../../styles'

/** Points along `bearingDegrees` with north up, like the map. */
export function BearingArrow({ bearingDegrees, size, color = 'primary' }) {
  const { colors } = useAppTheme()

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
      <Path d="M0-11 7.5 8 0 4-7.5 8z" fill={colors[color]} transform={`rotate(${bearingDegrees})`} />
    </Svg>
  )
}
