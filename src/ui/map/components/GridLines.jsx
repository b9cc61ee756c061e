import { Path } from 'react-native-svg'

import { useAppTheme } from '../../../styles'

export function GridLines({ grid, size }) {
  const { colors } = useAppTheme()

  const getPath = (isMajor) =>
    [
      ...grid.meridians.filter((line) => line.isMajor === isMajor).map(({ x }) => `M${x.toFixed(1)} 0V${size.height}`),
      ...grid.parallels.filter((line) => line.isMajor === isMajor).map(({ y }) => `M0 ${y.toFixed(1)}H${size.width}`)
    ].join('')

  return (
    <>
      <Path d={getPath(false)} stroke={colors.secondary} strokeOpacity={0.09} />
      <Path d={getPath(true)} stroke={colors.secondary} strokeOpacity={0.3} />
    </>
  )
}
