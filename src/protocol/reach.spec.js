import { HOUR_MS } from '../tools/durations'
import { createUnknownMember, getReach } from './reach'

const SENT_AT = 10 * HOUR_MS
const message = { senderId: 'self', createdAt: SENT_AT, receivedAt: SENT_AT, receipts: [] }

const createMember = (changes) => ({ ...createUnknownMember('other'), joinedAt: 0, firstSeenAt: 0, ...changes })
const countPending = (changes) => getReach(message, [createMember(changes)]).pending.length

test('the sender is not counted', () => {
  expect(countPending({ memberId: 'self' })).toBe(0)
})

test('a member who joined later is not counted', () => {
  expect(countPending({ joinedAt: SENT_AT + HOUR_MS, firstSeenAt: SENT_AT + HOUR_MS })).toBe(0)
})

test('a member who had joined, but was learned of later, is counted', () => {
  expect(countPending({ firstSeenAt: SENT_AT + HOUR_MS })).toBe(1)
})

test('a known member whose clock is fast is counted', () => {
  expect(countPending({ joinedAt: SENT_AT + HOUR_MS })).toBe(1)
})

test('a member who left keeps its receipt', () => {
  const { reached } = getReach({ ...message, receipts: [{ memberId: 'other' }] }, [createMember({ hasLeft: true })])

  expect(reached).toHaveLength(1)
})

test('a companion without a receipt cannot confirm, and is not pending', () => {
  const companion = createMember({ source: 'radio' })

  expect(getReach(message, [companion])).toEqual({ reached: [], pending: [], unconfirmable: [companion] })
})
