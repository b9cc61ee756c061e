import { useId } from 'react'

import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg'

export function LandscapeArtwork({ colors }) {
  const clipId = useId()

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d="M10 196V134a130 130 0 0 1 260 0v62a20 20 0 0 1-20 20H30a20 20 0 0 1-20-20z" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width="280" height="220" fill={colors.artwork.sky} />
        <Circle cx="198" cy="62" r="19" fill={colors.artwork.sun} />
        <Path
          d="M0 150 44 106 62 120 98 62 112 52 134 92 146 84 176 122 204 102 280 156V220H0Z"
          fill={colors.artwork.peak}
        />
        <Path
          d="M112 52 134 92 146 84 176 122 170 160 108 160 120 112 108 90ZM44 106 62 120 56 160 36 160 48 130ZM204 102 280 156V170H200L210 130Z"
          fill={colors.artwork.peakShade}
        />
        <Path d="M0 142C50 132 90 152 140 144S220 122 280 130V220H0Z" fill={colors.artwork.farHill} />
        <Path d="M0 176C60 170 110 166 160 154S240 140 280 144V220H0Z" fill={colors.artwork.nearHill} />
        <Path d="M0 168C50 166 90 176 140 172S230 158 280 164V220H0Z" fill={colors.artwork.forest} />
        <Path d="M28 138l6.80 15.3h-3.06l6.46 18.70h-20.4l6.46 -18.70h-3.06z" fill={colors.artwork.forest} />
        <Path d="M44 150l4.4 9.9h-1.98l4.18 12.10h-13.2l4.18 -12.10h-1.98z" fill={colors.artwork.forest} />
        <Path d="M252 136l6 13.5h-2.69l5.7 16.5h-18l5.7 -16.5h-2.69z" fill={colors.artwork.forest} />
      </G>
    </>
  )
}
