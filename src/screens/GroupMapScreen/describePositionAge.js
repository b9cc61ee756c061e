/** "48 min ago · Old position" for an entry of `useMemberEntries`. */
export function describePositionAge(t, { position, age, isOld }, separator = ' · ') {
  if (!position) return t('maps:group.noPosition')
  return isOld ? `${age}${separator}${t('maps:group.oldPosition')}` : age
}
