import { TouchableRipple } from 'react-native-paper'

/** The base of every control: a pressed state that is clipped to the border radius, a role and a label. */
export function Touchable({ label, role = 'button', children, ...pressableProps }) {
  return (
    <TouchableRipple borderless role={role} aria-label={label} {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  )
}
