import { readReceiptsToUpload } from '../../store/db/receipts'
import { createTask } from '../../tools/task'

// The server's limit for one frame.
const MAX_FRAME_RECEIPT_COUNT = 200

const getKey = ({ messageId, memberId }) => `${messageId}:${memberId}`

/** Sends a group's receipts over the socket until the log contains them: ours, and those heard by radio. */
export function createReceiptUploader({ platform, api, database }, groupId) {
  let sentKeys = new Set()

  const task = createTask(platform.clock, async () => {
    if (!api.socket.isOnline()) return
    const receipts = await readReceiptsToUpload(database.query, groupId, MAX_FRAME_RECEIPT_COUNT)
    const unsentReceipts = receipts.filter((receipt) => !sentKeys.has(getKey(receipt)))
    sentKeys = new Set(receipts.map(getKey))
    if (unsentReceipts.length > 0) api.socket.send({ type: 'receipt', groupId, receipts: unsentReceipts })
  })

  return {
    sendNew: task.request,
    /** Also sends again the receipts whose frame may have been lost. */
    sendAll() {
      sentKeys = new Set()
      task.request()
    },
    stop: task.stop
  }
}
