export { getAvatarColor, resolveColor } from './colors'
export { createTheme } from './theme'
export { useAppTheme, useStyles } from './useStyles'
