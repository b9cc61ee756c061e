import { useMemo } from 'react'

import { useTheme } from 'react-native-paper'

export function useAppTheme() {
  return useTheme()
}

/** `createStyles` maps the theme to a style sheet. Declare it at module level so that the result is memoized. */
export function useStyles(createStyles) {
  const theme = useAppTheme()
  return useMemo(() => createStyles(theme), [createStyles, theme])
}
