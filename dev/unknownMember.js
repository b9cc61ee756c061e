import { ingestPayload } from '../src/delivery/ingestion'
import { encodeRadioMessageId } from '../src/protocol/identifiers'
import { createPayload } from '../src/protocol/payload'
import { updateGroup } from '../src/store/messages'
import { toEpochSeconds } from '../src/tools/durations'

const UNKNOWN_MEMBER_ID = '5c0e7a3f'

/** Delivers `text` to `phone` by radio, from a member whose profile has not arrived. */
export function receiveFromUnknownMember(phone, groupId, text) {
  const t = toEpochSeconds(phone.platform.clock.now())
  const payload = createPayload({ b: text, i: encodeRadioMessageId(UNKNOWN_MEMBER_ID, 1), t, k: 't' })
  return phone.dispatch(updateGroup(groupId, (transaction) => ingestPayload(transaction, payload, { route: 'radio' })))
}
