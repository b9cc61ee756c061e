import { Line } from 'react-native-svg'

// Dashing costs time in proportion to the length, and a line to a distant point can be millions of dp long.
const MAX_DASHED_LENGTH = 4000

export function BearingLine({ from, to, color }) {
  const isDashed = Math.hypot(to.x - from.x, to.y - from.y) <= MAX_DASHED_LENGTH
  return (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x}
      y2={to.y}
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
      strokeDasharray={isDashed ? '1 7' : undefined}
    />
  )
}
