/** "48 min ago · Old position" for an entry of `useMemberEntries`. */
export function describePositionAge(t, { position, age, isOld }) {
  if (!position) return t('maps:group.noPosition')
  return isOld ? `${age} · ${t('maps:group.oldPosition')}` : age
}
