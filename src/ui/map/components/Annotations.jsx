import { G, Rect, Text } from 'react-native-svg'

import { useAppTheme } from '../../../styles'
import { ANNOTATION_FONT_SIZE } from '../layout/scene'

/** The coordinates of the grid lines and the distances of the rings. */
export function Annotations({ annotations }) {
  const { colors, fonts } = useAppTheme()

  return annotations.map(({ id, kind, text, box }) => (
    <G key={id} transform={`translate(${box.left} ${box.top})`}>
      {kind === 'ring' && (
        <Rect width={box.width} height={box.height} rx={box.height / 2} fill={colors.surface} fillOpacity={0.85} />
      )}
      <Text
        x={box.width / 2}
        y={ANNOTATION_FONT_SIZE}
        textAnchor="middle"
        fontFamily={fonts.medium.fontFamily}
        fontSize={ANNOTATION_FONT_SIZE}
        fill={kind === 'ring' ? colors.primary : colors.secondary}
      >
        {text}
      </Text>
    </G>
  ))
}
