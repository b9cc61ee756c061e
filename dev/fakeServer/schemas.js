import { sha256 } from '@noble/hashes/sha2'
import { bytesToHex } from '@noble/hashes/utils'
import { z } from 'zod'

// These limits mirror server/cordata/limits.py; test/contract/ compares the two servers.
export const MAX_BODY_BYTES = 32 * 1024
export const MAX_FRAME_BYTES = 64 * 1024
export const MAX_GROUPS_PER_SOCKET = 100
export const MAX_RECEIPTS_PER_FRAME = 200
const MAX_CIPHERTEXT_LENGTH = 21846
const MAX_STATS_EVENTS = 100

const STATS_EVENT_NAMES = [
  'app_opened',
  'group_created',
  'group_joined',
  'message_sent',
  'quick_message_sent',
  'location_sent',
  'sos_started',
  'tracker_paired',
  'tracker_setup_completed',
  'map_opened'
]

export const uuidSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
const secretSchema = z.string().regex(/^[\w-]{43}$/)

export const deviceSchema = z.object({ deviceUserId: uuidSchema, secret: secretSchema })

export const messageSchema = z.object({
  id: uuidSchema,
  ciphertext: z
    .string()
    .max(MAX_CIPHERTEXT_LENGTH)
    .regex(/^[\w-]+$/)
})

export const eventsQuerySchema = z.object({
  afterSequence: z.coerce.number().int().min(0).default(0)
})

export const statsSchema = z.object({
  events: z
    .array(z.object({ name: z.enum(STATS_EVENT_NAMES) }))
    .min(1)
    .max(MAX_STATS_EVENTS)
})

const receiptSchema = z.object({
  messageId: uuidSchema,
  memberId: z.string().regex(/^[0-9a-f]{8}$/),
  via: z.enum(['internet', 'radio'])
})

export const frameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('join'),
    groups: z.array(z.object({ groupId: uuidSchema, accessToken: secretSchema })).max(MAX_GROUPS_PER_SOCKET)
  }),
  z.object({ type: z.literal('leave'), groupIds: z.array(uuidSchema).max(MAX_GROUPS_PER_SOCKET) }),
  z.object({
    type: z.literal('receipt'),
    groupId: uuidSchema,
    receipts: z.array(receiptSchema).min(1).max(MAX_RECEIPTS_PER_FRAME)
  }),
  z.object({ type: z.enum(['ping', 'pong']) })
])

/** A refusal; `body` is the error object of an HTTP response or of an `error` frame. */
export class ApiError extends Error {
  constructor(status, code, detail, field) {
    super(detail)
    this.status = status
    this.body = field ? { code, detail, field } : { code, detail }
  }
}

export function validateInput(schema, input) {
  const result = schema.safeParse(input)
  if (result.success) return result.data

  const [issue] = result.error.issues
  const field = issue.path.join('.')
  throw new ApiError(400, 'invalid', field ? `${field}: ${issue.message}` : issue.message, field)
}

export function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    throw new ApiError(400, 'parse_error', 'The input is not valid JSON.')
  }
}

export function isValidGroupToken(groupId, accessToken) {
  if (!secretSchema.safeParse(accessToken).success) return false

  const binaryToken = atob(accessToken.replaceAll('-', '+').replaceAll('_', '/'))
  const digest = sha256(Uint8Array.from(binaryToken, (character) => character.charCodeAt(0))).slice(0, 16)
  digest[6] = (digest[6] & 0x0f) | 0x80
  digest[8] = (digest[8] & 0x3f) | 0x80
  return bytesToHex(digest) === groupId.replaceAll('-', '')
}
