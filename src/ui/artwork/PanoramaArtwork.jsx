import { Path, Rect } from 'react-native-svg'

export function PanoramaArtwork({ colors }) {
  return (
    <>
      <Rect width="390" height="170" fill={colors.appBar} />
      <Path
        d="M0 62 22 44 48 66 130 70 160 48 196 72 232 52 270 76 348 58 372 36 390 52V170H0Z"
        fill={colors.artwork.ridge}
      />
      <Path
        d="M14 110 42 62 50 40 60 36 68 54 76 58 86 22 96 10 108 14 118 48 126 54 134 42 142 46 160 110ZM236 110 262 66 270 44 280 40 288 58 296 62 306 30 316 20 328 26 338 60 362 80 384 110Z"
        fill={colors.artwork.limestone}
      />
      <Path
        d="M60 36 68 54 76 58 72 110H56L63 66ZM96 10 108 14 118 48 126 54 122 110H96L104 66 97 46ZM134 42 142 46 160 110H134L138 72ZM280 40 288 58 296 62 292 110H276L283 70ZM316 20 328 26 338 60 362 80 384 110H316L324 72 317 54Z"
        fill={colors.artwork.limestoneShade}
      />
      <Path d="M0 78C40 70 80 88 140 88S250 92 300 86 370 72 390 74V170H0Z" fill={colors.artwork.slope} />
      <Path d="M0 122C100 112 290 112 390 104V170H0Z" fill={colors.artwork.nearHill} />
      <Path d="M0 166 390 150V171H0Z" fill={colors.background} />
    </>
  )
}
