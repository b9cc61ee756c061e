import { Text } from './Text'

/** Sized by its avatar and not by the system font scale. */
export function AvatarInitials({ initials, fontSize, color }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      face="slabBold"
      color={color}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
    >
      {initials}
    </Text>
  )
}
