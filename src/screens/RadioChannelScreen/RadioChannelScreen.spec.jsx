import { createScreenWorld } from '../../../test/support/screens'
import { getGroupChannel } from '../../../test/tracker/support'

test('a phone without a tracker shares a link that adds the group channel in another app', async () => {
  const world = createScreenWorld()
  const phone = await world.addPhone({ name: 'Giulia' })
  const groupId = await world.createGroup('Via Test', [phone])
  const companion = world.mesh.addCompanion({ name: 'Hans' })
  await world.show(phone, 'RadioChannel', { groupId })

  await world.press('Share channel link')
  companion.joinFromUrl(phone.platform.share.sharedTexts[0].message)

  expect(companion.channels[1]).toMatchObject(getGroupChannel(phone, groupId))
})
