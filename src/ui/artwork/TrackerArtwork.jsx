import { Circle, Path, Rect } from 'react-native-svg'

export function TrackerArtwork({ colors }) {
  return (
    <>
      <Rect width="390" height="176" fill={colors.artwork.sky} />
      <Circle cx="222" cy="42" r="44" fill="none" stroke={colors.artwork.signalRing} strokeWidth="1.5" />
      <Circle cx="222" cy="42" r="76" fill="none" stroke={colors.artwork.signalRing} strokeWidth="1.5" />
      <Circle cx="222" cy="42" r="108" fill="none" stroke={colors.artwork.signalRing} strokeWidth="1.5" />
      <Circle cx="222" cy="42" r="140" fill="none" stroke={colors.artwork.signalRing} strokeWidth="1.5" />
      <Circle cx="222" cy="42" r="172" fill="none" stroke={colors.artwork.signalRing} strokeWidth="1.5" />
      <Path
        d="M0 124 38 90 58 106 84 78 130 130 270 134 316 84 336 104 352 94 390 126V176H0Z"
        fill={colors.artwork.farHill}
      />
      <Path d="M0 150C70 132 130 148 200 144S320 126 390 140V176H0Z" fill={colors.artwork.nearHill} />
      <Path d="M26 118l6 13.5h-2.69l5.7 16.5h-18l5.7 -16.5h-2.69z" fill={colors.artwork.nearHill} />
      <Path d="M44 126l4 9h-1.79l3.8 11h-12l3.8 -11h-1.79z" fill={colors.artwork.nearHill} />
      <Path d="M362 112l5.60 12.6h-2.52l5.32 15.40h-16.8l5.32 -15.40h-2.52z" fill={colors.artwork.nearHill} />
      <Path
        d="M204 26a24 24 0 0 0 0 32M240 26a24 24 0 0 1 0 32M194 17a38 38 0 0 0 0 50M250 17a38 38 0 0 1 0 50"
        fill="none"
        stroke="#E09B1C"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Rect x="217" y="36" width="10" height="46" rx="5" fill={colors.primary} />
      <Rect x="160" y="74" width="76" height="120" rx="18" fill={colors.primary} />
      <Rect x="171" y="86" width="54" height="38" rx="8" fill="#F6F2E8" />
      <Rect x="181" y="108" width="6" height="7" rx="1.5" fill="#1B4D3A" />
      <Rect x="190" y="103" width="6" height="12" rx="1.5" fill="#1B4D3A" />
      <Rect x="199" y="98" width="6" height="17" rx="1.5" fill="#1B4D3A" />
      <Rect x="208" y="93" width="6" height="22" rx="1.5" fill="#1B4D3A" />
      <Circle cx="198" cy="144" r="9" fill="#F5B53F" />
      <Path d="M0 166C90 176 200 170 280 164S360 160 390 162V176H0Z" fill={colors.background} />
    </>
  )
}
