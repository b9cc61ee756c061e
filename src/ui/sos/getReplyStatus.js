/** Whether the author of `alert` has a receipt for `reply`, and the words for it. */
export function getReplyStatus(t, { alert, reply, authorName: name }) {
  const hasReachedAuthor = reply.receipts.some((receipt) => receipt.memberId === alert.memberId)
  const label = hasReachedAuthor
    ? t('sos:replies.reachedAuthor', { name })
    : t('sos:replies.notReachedAuthor', { name })
  return { hasReachedAuthor, label }
}
