// Everything that arrives, by either route, is stored through these functions, inside a GroupTransaction.
// Each is idempotent: a duplicate only adds a route or a receipt.
import { isMessagePayload } from '../../protocol/payload'
import { ingestControl } from './ingestControl'
import { ingestMessage } from './ingestMessage'

export * from './ingestControl'
export * from './ingestMessage'
export * from './ingestReceipts'
export * from './reportUnsavedSos'

export function ingestPayload(transaction, payload, options) {
  const ingest = isMessagePayload(payload) ? ingestMessage : ingestControl
  return ingest(transaction, payload, options)
}
