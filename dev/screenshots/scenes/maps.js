import { getFreshPosition } from '../../../src/store/location'
import { sendLocationMessage } from '../../../src/store/outbox'
import { startSos } from '../../../src/store/sos'
import { HOUR_MS, SECOND_MS } from '../../../src/tools/durations'
import { createFakeTerrainMap } from '../../fakes/map'
import {
  addMappedGroup,
  addNodes,
  createCrowd,
  createPosition,
  getSampleMemberId,
  OWN_POSITION,
  SAMPLE_MEMBERS
} from '../../sampleMaps'
import { defineScenes } from '../defineScenes'

async function addGroupPhone({ world, language }, { members, ...phoneOptions } = {}) {
  const phone = await world.addPhone({ name: 'Giulia', language, ...phoneOptions })
  return { phone, groupId: await addMappedGroup(phone, members) }
}

async function showGroupMap(tools, { prepare = () => {}, focus, ...options } = {}) {
  const { phone, groupId } = await addGroupPhone(tools, options)
  await prepare(phone, groupId)
  await tools.show(phone, 'GroupMap', { groupId, focus })
  return phone
}

async function showNodeMap({ world, language, show }, { nodes, prepare = () => {}, ...phoneOptions } = {}) {
  const phone = await world.addPhone({ name: 'Giulia', language, tracker: true, ...phoneOptions })
  addNodes(phone, nodes)
  await prepare(phone)
  await show(phone, 'NodeMap')
}

// The toggle is a segmented control on a wide screen and an icon button on a narrow one.
const showNodeList = ({ t, press }) => press(t('maps:view.list'))

const denyLocation = (phone) => phone.platform.permissions.setStatus('location', 'denied')

defineScenes({
  async group(tools) {
    const { t, press, capture } = tools
    await showGroupMap(tools)
    await capture('overview')
    await press('Marco')
    await capture('member')
    await press(t('common:actions.close'))
    await press(t('maps:view.showList'))
  },

  async 'group-sharing'(tools) {
    const { t, press, capture } = tools
    const phone = await showGroupMap(tools)
    await press(t('maps:sharing.title'))
    await capture('sheet')
    await press(t('maps:sharing.start'))
    await capture('active')
    phone.setInternet(false)
  },

  'group-of-two': (tools) => showGroupMap(tools, { members: [SAMPLE_MEMBERS[3]] }),

  'group-alone': (tools) => showGroupMap(tools, { members: [] }),

  async 'group-no-positions'(tools) {
    await showGroupMap(tools, { members: SAMPLE_MEMBERS.map(({ name }) => ({ name })) })
    await tools.capture('list')
    await tools.press(tools.t('maps:view.showList'))
    await tools.scroll()
    await tools.press('Hans')
  },

  async 'group-location-denied'(tools) {
    const { t, press, capture } = tools
    const phone = await showGroupMap(tools, { prepare: denyLocation })
    await capture('map')
    phone.platform.permissions.setPromptAnswer('location', 'blocked')
    await press(t('maps:sharing.title'))
    await press(t('maps:sharing.start'))
  },

  'group-nothing-known': (tools) => showGroupMap(tools, { members: [], prepare: denyLocation }),

  'group-old-positions': (tools) =>
    showGroupMap(tools, {
      hasInternet: false,
      async prepare(phone) {
        await phone.dispatch(getFreshPosition())
        phone.platform.location.setPosition(null)
        await tools.world.clock.advance(3 * HOUR_MS)
      }
    }),

  'group-from-message': (tools) =>
    showGroupMap(tools, {
      focus: {
        memberId: getSampleMemberId(1),
        position: createPosition(tools.world.clock, { meters: 900, bearing: 110, ageMinutes: 25, accuracy: 180 })
      }
    }),

  'group-sos': (tools) =>
    showGroupMap(tools, {
      members: SAMPLE_MEMBERS.slice(1),
      async prepare(phone, groupId) {
        const { world } = tools
        const pierre = await world.addPhone({ name: 'Pierre' })
        await world.invite(groupId, phone, pierre)
        pierre.platform.location.setPosition(createPosition(world.clock, { meters: 640, bearing: 290 }))
        await pierre.dispatch(getFreshPosition())
        await pierre.dispatch(startSos(groupId))
        await world.clock.advance(20 * SECOND_MS)
      }
    }),

  async 'group-30-members'(tools) {
    await showGroupMap(tools, { members: createCrowd(30, 3000) })
    await tools.capture('map')
    await tools.press(tools.t('maps:view.showList'))
  },

  'group-area-not-saved': (tools) =>
    showGroupMap(tools, { hasInternet: false, adapters: { TerrainMap: createFakeTerrainMap() } }),

  async 'location-previews'({ world, language, show }) {
    const [phone, marco] = [await world.addPhone({ name: 'Giulia', language }), await world.addPhone({ name: 'Marco' })]
    const groupId = await world.createGroup('Alta Via 1', [phone, marco])
    phone.platform.location.setPosition(OWN_POSITION)
    for (const bearing of [20, 180, 240]) {
      await marco.dispatch(sendLocationMessage(groupId, createPosition(world.clock, { meters: 1200, bearing })))
    }
    await phone.dispatch(getFreshPosition())
    await world.clock.advance(SECOND_MS)
    await show(phone, 'Chat', { groupId })
  },

  async nodes(tools) {
    const { press, capture } = tools
    await showNodeMap(tools, { hasInternet: false })
    await capture('offline')
    await showNodeList(tools)
    await capture('list')
    await press('Marco')
  },

  async 'nodes-250'(tools) {
    await showNodeMap(tools, { nodes: createCrowd(250, 20_000) })
    await tools.capture('map')
    await showNodeList(tools)
  },

  'nodes-none-heard': (tools) => showNodeMap(tools, { nodes: [] }),
  'nodes-no-tracker': (tools) => showNodeMap(tools, { nodes: [], tracker: false }),
  'nodes-location-denied': (tools) => showNodeMap(tools, { tracker: false, prepare: denyLocation })
})
