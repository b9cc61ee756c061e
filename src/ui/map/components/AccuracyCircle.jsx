import { Circle } from 'react-native-svg'

export function AccuracyCircle({ point, radius, color }) {
  if (radius === 0) return null
  return (
    <Circle cx={point.x} cy={point.y} r={radius} fill={color} fillOpacity={0.1} stroke={color} strokeOpacity={0.45} />
  )
}
