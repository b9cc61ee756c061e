import { parseInvite } from '../../src/protocol/invite'
import { validateDisplayName } from '../../src/protocol/names'
import { getInviteLink, joinGroup, selectGroups } from '../../src/store/groups'
import { selectMembers } from '../../src/store/members'
import { sendQuickMessage, sendText } from '../../src/store/outbox'
import { setDisplayName } from '../../src/store/profile'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/tools/durations'
import { createGroupWorld, OFFLINE, ONLINE } from '../support/groups'

test('case 1: an answer from a phone whose clock is an hour slow is below the question on both phones', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna, bruno] = phones
  bruno.setClockOffset(-HOUR_MS)

  await anna.dispatch(sendText(groupId, 'Where are you?'))
  await clock.advance(SECOND_MS)
  await bruno.dispatch(sendText(groupId, 'At the lake'))
  await clock.advance(SECOND_MS)

  expect(await anna.readBodies(groupId)).toEqual(['Where are you?', 'At the lake'])
  expect(await bruno.readBodies(groupId)).toEqual(['Where are you?', 'At the lake'])
})

test.each([5, -5])('case 2: a phone whose clock is %d minutes off gets 300 missed messages once', async (minutes) => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, OFFLINE])
  const [anna, bruno] = phones
  bruno.setClockOffset(minutes * MINUTE_MS)
  const bodies = Array.from({ length: 300 }, (_, index) => `Message ${index}`)
  for (const body of bodies) await anna.dispatch(sendText(groupId, body))
  await clock.advance(MINUTE_MS)

  bruno.setInternet(true)
  await clock.advance(MINUTE_MS)

  expect(await bruno.readBodies(groupId)).toEqual(bodies)
})

test('case 3: two taps on "I\'m OK" in one second make two bubbles', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna, bruno] = phones

  await Promise.all([anna.dispatch(sendQuickMessage(groupId, 'ok')), anna.dispatch(sendQuickMessage(groupId, 'ok'))])
  await clock.advance(SECOND_MS)

  expect(await bruno.readBodies(groupId)).toEqual(["I'm OK", "I'm OK"])
})

describe('case 4: a pasted invite link gives the name of its group', () => {
  let link
  beforeAll(async () => {
    const { phones, groupId } = await createGroupWorld([ONLINE])
    link = phones[0].dispatch(getInviteLink(groupId))
  })

  test.each([
    ['inside a sentence', () => `Join us at ${link} before Friday`],
    ['with a trailing full stop', () => `${link}.`],
    ['with a trailing line break', () => `${link}\r\n`],
    ['with a line break inside', () => `${link.slice(0, 72)}\n${link.slice(72)}`],
    ['wrapped in a quoted mail', () => `> ${link.slice(0, 72)}\r\n> ${link.slice(72)}`],
    ['with a tracking query before the fragment', () => link.replace('#', '?utm_source=chat&fbclid=a1#')],
    ['with a tracking query after the fragment', () => `${link}?utm_source=chat`],
    ['with a percent-encoded fragment sign', () => link.replace('#', '%23')],
    ['in Markdown italics', () => `_${link}_`],
    ['with the custom scheme', () => `cordata://join#${link.split('#')[1]}`]
  ])('%s', (_, createText) => {
    expect(parseInvite(createText()).invite.name).toBe('Alta Via 1')
  })
})

test('case 5: opening the invite of a joined group resets and duplicates nothing', async () => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna, bruno] = phones
  await anna.dispatch(sendText(groupId, 'Ciao'))
  await clock.advance(SECOND_MS)
  const groupsBefore = bruno.select(selectGroups)

  const joinedId = await bruno.dispatch(joinGroup(parseInvite(anna.dispatch(getInviteLink(groupId))).invite))
  await clock.advance(SECOND_MS)

  expect(joinedId).toBe(groupId)
  expect(bruno.select(selectGroups)).toEqual(groupsBefore)
  expect(await bruno.readBodies(groupId)).toEqual(['Ciao'])
  expect(anna.select(selectMembers, groupId)).toHaveLength(1)
})

test.each(['è', '🥾', '🇮🇹', '👩‍👩‍👧‍👦'])('case 6: a name of 24 × %s is accepted and reaches the group', async (character) => {
  const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
  const [anna, bruno] = phones

  await anna.dispatch(setDisplayName(character.repeat(24)))
  await clock.advance(SECOND_MS)

  expect(bruno.select(selectMembers, groupId)[0].displayName).toBe(character.repeat(24))
})

test('case 6: a name of only spaces is refused as empty', () => {
  expect(validateDisplayName('  \u00a0 ').error).toBe('empty')
})
