import { IconButton } from './IconButton'

const RIPPLE_COLOR = 'rgba(255, 255, 255, 0.2)'

export function HeaderAction(buttonProps) {
  return <IconButton color="onAppBar" rippleColor={RIPPLE_COLOR} {...buttonProps} />
}
