import { HOUR_MS, MINUTE_MS } from '../tools/durations'
import { createReceiptRequests, findDeliverable, findNewlyProven, getHoldings, needsRadioCopy } from './radioRules'
import { createUnknownMember } from './reach'

const createMember = (memberId, changes) => ({
  ...createUnknownMember(memberId),
  joinedAt: 0,
  firstSeenAt: 0,
  profileAt: 1,
  ...changes
})
const withTracker = createMember('tracker', { nodeNumber: 7 })
const withoutTracker = createMember('phone')
const companion = createMember('companion', { source: 'radio' })

describe('needsRadioCopy', () => {
  const sent = {
    senderId: 'self',
    isOwn: true,
    state: 'sent',
    sosCounter: null,
    createdAt: 0,
    receivedAt: 0,
    receipts: []
  }
  const reached = { ...sent, receipts: [{ memberId: 'tracker' }] }
  const createForwarded = (senderId) => ({ ...sent, isOwn: false, senderId })

  test.each([
    ['a queued message, however old', { ...sent, state: 'queued' }, [], 20 * HOUR_MS, true],
    ['an own message that everyone has, at once', reached, [withTracker], 0, true],
    ['an own message that everyone has, after a wait', reached, [withTracker], MINUTE_MS, false],
    ['the same with a companion', reached, [withTracker, companion], MINUTE_MS, true],
    ['a sent message after two hours', sent, [withTracker], 2 * HOUR_MS, false],
    ['a message from a member without a tracker', createForwarded('phone'), [withTracker, withoutTracker], 0, true],
    ['a message from a member with a tracker', createForwarded('tracker'), [withTracker, withoutTracker], 0, false],
    ["that member's SOS", { ...createForwarded('tracker'), sosCounter: 1 }, [withTracker], 0, true]
  ])('%s', (_, message, members, now, expected) => {
    expect(needsRadioCopy(message, members, now)).toBe(expected)
  })
})

describe('sync', () => {
  const createMessage = (counter, changes) => ({
    senderId: 'author',
    counter,
    createdAt: 0,
    receivedAt: 0,
    isTransmittable: true,
    holderIds: [],
    ...changes
  })

  test('holdings leave out history and failed messages', () => {
    const messages = [createMessage(1, { isHistory: true }), createMessage(2), createMessage(3, { isFailed: true })]

    expect(getHoldings(messages, 'author')).toEqual([[2, 2]])
  })

  test("a statement proves only its own author's counters", () => {
    const messages = [createMessage(1), createMessage(2), createMessage(1, { senderId: 'other' })]

    expect(findNewlyProven(messages, 'tracker', { authorId: 'author', ranges: [[1, 1]] })).toEqual([messages[0]])
  })

  test('an author gets no receipt for its own messages', () => {
    expect(findNewlyProven([createMessage(1)], 'author', { authorId: 'author', ranges: [[1, 1]] })).toEqual([])
  })

  test('a confirmed or untransmittable message is not deliverable', () => {
    const messages = [
      createMessage(1, { holderIds: ['tracker'] }),
      createMessage(2, { isTransmittable: false }),
      createMessage(3)
    ]

    expect(findDeliverable(messages, withTracker)).toEqual([messages[2]])
  })

  test('each run of unconfirmed messages gets one request', () => {
    const requests = createReceiptRequests([createMessage(2), createMessage(3), createMessage(6)], 'tracker')

    expect(requests.map(({ counter }) => counter)).toEqual([6, 2])
  })
})
