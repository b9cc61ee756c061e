import { Path } from 'react-native-svg'

export function InviteArtwork({ colors }) {
  return (
    <>
      <Path d="M0 120 20 92 60 140 340 120 372 70 390 92V216H0Z" fill={colors.artwork.ridge} />
      <Path d="M0 176 390 140V216H0Z" fill={colors.artwork.slope} />
      <Path d="M0 212 390 190V217H0Z" fill={colors.background} />
    </>
  )
}
