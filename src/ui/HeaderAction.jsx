import { useAppTheme } from '../styles'
import { IconButton } from './IconButton'

export function HeaderAction(buttonProps) {
  const { colors } = useAppTheme()
  return <IconButton color="onAppBar" rippleColor={colors.appBarRipple} {...buttonProps} />
}
