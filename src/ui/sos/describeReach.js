/** "Reached 4 of 5" or "Nobody has it yet", for the result of `getReach`. */
export function describeReach(t, { reached, pending }) {
  if (reached.length === 0) return t('sos:reach.nobody')
  return t('sos:reach.heading', { reached: reached.length, total: reached.length + pending.length })
}
