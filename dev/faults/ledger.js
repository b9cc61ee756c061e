import { getReach } from '../../src/protocol/reach'
import { selectAllMembers } from '../../src/store/members'
import { selectChatList } from '../../src/store/messages'
import { sendText } from '../../src/store/outbox'

/**
 * Sends numbered texts and records what the app told their sender, to check the phones against later.
 * A group is `{ id, phones }`.
 */
export function createLedger() {
  const attempts = []

  function send(group, sender) {
    // The outcome stays 'interrupted' when the phone is killed before the promise settles.
    const attempt = { group, sender, body: `Message ${attempts.length + 1}`, outcome: 'interrupted' }
    attempts.push(attempt)
    sender.dispatch(sendText(group.id, attempt.body)).then(
      () => (attempt.outcome = 'accepted'),
      () => (attempt.outcome = 'rejected')
    )
  }

  async function listGroupViolations(group) {
    const groupAttempts = attempts.filter((attempt) => attempt.group === group)
    const views = await Promise.all(group.phones.map((phone) => readView(phone, group)))
    const senderView = (attempt) => views[group.phones.indexOf(attempt.sender)]

    // An interrupted send may be stored or not, but then on every phone or on none.
    const isExpected = (attempt) =>
      attempt.outcome === 'accepted' ||
      (attempt.outcome === 'interrupted' && senderView(attempt).messagesByBody.has(attempt.body))

    return views.flatMap((view) => {
      const unreadCount = groupAttempts.filter((attempt) => isExpected(attempt) && attempt.sender !== view.phone).length
      return [
        ...groupAttempts.map((attempt) => checkAttempt(view, attempt, isExpected(attempt))),
        view.unreadCount !== unreadCount && { kind: 'unreadCount', detail: `${view.unreadCount} for ${unreadCount}` }
      ]
        .filter(Boolean)
        .map((violation) => ({ ...violation, phoneName: view.phone.name }))
    })
  }

  return {
    send,
    countOutcomes: (outcome) => attempts.filter((attempt) => attempt.outcome === outcome).length,
    /** Every way in which the phones of `groups` differ from exactly-once delivery with full reached counts. */
    listViolations: async (groups) => (await Promise.all(groups.map(listGroupViolations))).flat()
  }
}

async function readView(phone, group) {
  const messagesByBody = new Map()
  for (const message of await phone.readMessages(group.id)) {
    messagesByBody.set(message.body, [...(messagesByBody.get(message.body) ?? []), message])
  }
  return {
    phone,
    messagesByBody,
    members: phone.select(selectAllMembers, group.id),
    unreadCount: phone.select(selectChatList).find((chat) => chat.group.id === group.id).unreadCount
  }
}

function checkAttempt({ phone, messagesByBody, members }, { group, sender, body, outcome }, isExpected) {
  const messages = messagesByBody.get(body) ?? []
  const detail = `${body} from ${sender.name} (${outcome})`
  if (!isExpected) return messages.length > 0 && { kind: 'unexpected', detail }
  if (messages.length !== 1) return { kind: messages.length === 0 ? 'lost' : 'duplicated', detail }
  if (phone !== sender) return null

  const [message] = messages
  const { reached, pending } = getReach(message, members)
  const isComplete = message.state === 'sent' && reached.length === group.phones.length - 1 && pending.length === 0
  return (
    !isComplete && {
      kind: 'reachedCount',
      detail: `${detail} is ${message.state}, reached ${reached.length}/${reached.length + pending.length}`
    }
  )
}
