import { screen } from '@testing-library/react-native'

import { createScreenWorld } from '../../../test/support/screens'
import { parseInvite } from '../../protocol/invite'
import { createGroup } from '../../store/groups'

let world
let giulia
let groupId

beforeEach(async () => {
  world = createScreenWorld()
  giulia = await world.addPhone({ name: 'Giulia' })
  groupId = await giulia.dispatch(createGroup('Alta Via 1'))
  await world.show(giulia, 'Invite', { groupId })
})

test('the shared message holds a valid invite', async () => {
  await world.press('Share link')

  const [{ message }] = giulia.platform.share.sharedTexts
  expect(parseInvite(message).invite).toMatchObject({ groupId, name: 'Alta Via 1' })
})

test('the link can be copied', async () => {
  await world.press('Copy link')

  expect(parseInvite(await giulia.platform.clipboard.getText()).invite.groupId).toBe(groupId)
})

test('the inviter sees who joins', async () => {
  await world.run(async () => world.invite(groupId, giulia, await world.addPhone({ name: 'Marco' })))

  expect(screen.getByText('Marco has joined')).toBeOnTheScreen()
})
