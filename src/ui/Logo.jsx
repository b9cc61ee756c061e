import { View } from 'react-native'

import Svg, { Circle, Path, Rect } from 'react-native-svg'

const GREEN = '#1B4D3A'
const CREAM = '#F6F2E8'
const AMBER = '#F5B53F'

/** 'mark' is for green surfaces; 'icon' adds the app icon's tile. */
export function Logo({ size = 32, variant = 'mark', style }) {
  const isIcon = variant === 'icon'

  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox={isIcon ? '0 0 96 96' : '9 12 72 72'}>
        {isIcon && <Rect width="96" height="96" rx="28" fill={GREEN} />}
        <Path d="M70.5 26.3A30 30 0 1 0 70.5 69.7" fill="none" stroke={CREAM} strokeWidth="7.5" strokeLinecap="round" />
        <Circle cx="70.5" cy="26.3" r="8" fill={AMBER} />
        <Circle cx="70.5" cy="69.7" r="8" fill={CREAM} />
        <Path
          d="M34 57 47 35.5 55 48.5 60 43 70 57Z"
          fill={CREAM}
          stroke={CREAM}
          strokeWidth="2.5"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
