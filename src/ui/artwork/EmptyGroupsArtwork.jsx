import { Circle, Path } from 'react-native-svg'

import { LandscapeArtwork } from './LandscapeArtwork'

export function EmptyGroupsArtwork({ colors }) {
  return (
    <>
      <LandscapeArtwork colors={colors} />
      <Path
        d="M84 198Q108 206 130 195M150 193Q176 200 196 187"
        fill="none"
        stroke="#FFFDF8"
        strokeWidth="2.5"
        strokeDasharray="1 6"
        strokeLinecap="round"
      />
      <Circle cx="74" cy="195" r="9" fill="#FFFDF8" />
      <Circle cx="140" cy="192" r="8" fill="none" stroke="#FFFDF8" strokeWidth="2" />
      <Circle cx="206" cy="183" r="8" fill="none" stroke="#FFFDF8" strokeWidth="2" />
    </>
  )
}
