import { createGroup, getInviteLink } from '../../../src/store/groups'
import { defineScenes } from '../defineScenes'

async function addFreshPhone({ world, language }) {
  const phone = await world.addPhone({ language })
  for (const name of ['location', 'notifications']) phone.platform.permissions.setStatus(name, 'denied')
  return phone
}

async function showPermissions({ t, show, type, press }, phone) {
  await show(phone)
  await type(t('common:displayName.label'), 'Giulia')
  await press(t('common:actions.continue'))
}

defineScenes({
  async welcome(tools) {
    const { t, show, type, press, scroll, capture } = tools
    await show(await addFreshPhone(tools))
    await capture('empty')
    await press(t('common:actions.continue'))
    await scroll()
    await capture('no-name')
    await type(t('common:displayName.label'), 'Maximiliane von Hohenzollern-Sigmaringen')
    await scroll()
    await capture('long-name')
    await type(t('common:displayName.label'), 'Giulia')
  },

  async 'welcome-invited'(tools) {
    const marco = await tools.world.addPhone({ name: 'Marco' })
    const groupId = await marco.dispatch(createGroup('Alta Via 1'))
    const phone = await addFreshPhone(tools)
    phone.platform.links.setInitialUrl(marco.dispatch(getInviteLink(groupId)))
    await tools.show(phone)
  },

  async permissions(tools) {
    const { t, press, scroll, capture } = tools
    await showPermissions(tools, await addFreshPhone(tools))
    await press(t('common:onboarding.permissionAction.location'))
    await capture('top')
    await scroll()
  },

  async 'permissions-refused'(tools) {
    const { t, press } = tools
    const phone = await addFreshPhone(tools)
    phone.platform.permissions.setPromptAnswer('location', 'denied')
    phone.platform.permissions.setPromptAnswer('notifications', 'blocked')
    await showPermissions(tools, phone)
    await press(t('common:onboarding.permissionAction.location'))
    await press(t('common:onboarding.permissionAction.notifications'))
  }
})
