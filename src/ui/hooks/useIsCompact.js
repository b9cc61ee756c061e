import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { useAppTheme } from '../../styles'

const MIN_REGULAR_WIDTH = 330

/** True when a narrow screen or large text leaves too little width for side-by-side content. */
export function useIsCompact() {
  const { width } = useSafeAreaFrame()
  const { fontScale } = useAppTheme()
  return width / fontScale < MIN_REGULAR_WIDTH
}
