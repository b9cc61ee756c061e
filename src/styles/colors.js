/** Accepts a token name such as 'onSurface', or a colour value. */
export function resolveColor(colors, color) {
  return colors[color] ?? color
}

/** Returns the same colour for a member or group id on every phone. */
export function getAvatarColor(colors, id) {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 65521, 0)
  return colors.members[hash % colors.members.length]
}
