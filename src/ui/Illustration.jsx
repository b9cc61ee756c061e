import { View } from 'react-native'

import Svg from 'react-native-svg'

import { useAppTheme } from '../styles'
import { CyclingArtwork } from './artwork/CyclingArtwork'
import { EmptyGroupsArtwork } from './artwork/EmptyGroupsArtwork'
import { InviteArtwork } from './artwork/InviteArtwork'
import { LandscapeArtwork } from './artwork/LandscapeArtwork'
import { PanoramaArtwork } from './artwork/PanoramaArtwork'
import { TrackerArtwork } from './artwork/TrackerArtwork'
import { WalkingArtwork } from './artwork/WalkingArtwork'
import { WelcomeArtwork } from './artwork/WelcomeArtwork'

// viewBox is [x, y, width, height].
const ILLUSTRATIONS = {
  welcome: { Artwork: WelcomeArtwork, viewBox: [0, 160, 390, 238] },
  emptyGroups: { Artwork: EmptyGroupsArtwork, viewBox: [0, 0, 280, 220] },
  invite: { Artwork: InviteArtwork, viewBox: [0, 0, 390, 215] },
  landscape: { Artwork: LandscapeArtwork, viewBox: [0, 0, 280, 220] },
  panorama: { Artwork: PanoramaArtwork, viewBox: [0, 0, 390, 170] },
  tracker: { Artwork: TrackerArtwork, viewBox: [0, 0, 390, 175] },
  walking: { Artwork: WalkingArtwork, viewBox: [0, 0, 104, 124] },
  cycling: { Artwork: CyclingArtwork, viewBox: [0, 0, 104, 124] }
}

export function Illustration({ name, width = '100%', style }) {
  const { colors } = useAppTheme()
  const { Artwork, viewBox } = ILLUSTRATIONS[name]
  const [, , viewBoxWidth, viewBoxHeight] = viewBox

  return (
    <View aria-hidden style={[{ width, aspectRatio: viewBoxWidth / viewBoxHeight, overflow: 'hidden' }, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')} preserveAspectRatio="xMidYMid slice">
        <Artwork colors={colors} />
      </Svg>
    </View>
  )
}
