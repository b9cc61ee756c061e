// The images in docs/images.
import { getFreshPosition, shareLocation } from '../../../src/store/location'
import { sendQuickMessage, sendText } from '../../../src/store/outbox'
import { startSos } from '../../../src/store/sos'
import { MINUTE_MS, SECOND_MS } from '../../../src/tools/durations'
import { createAltaVia } from '../../sampleData'
import { defineScenes } from '../defineScenes'

const TRACKERS = ['giulia', 'marco', 'lena']

defineScenes({
  async welcome({ world, language, t, show, type }) {
    await show(await world.addPhone({ language }))
    await type(t('common:displayName.label'), 'Giulia')
  },

  async chat({ world, language, show }) {
    const { groupId, giulia, marco, lena, hans } = await createAltaVia(world, { language, trackers: TRACKERS })
    await giulia.dispatch(getFreshPosition())
    await show(giulia, 'Chat', { groupId })
    await marco.dispatch(shareLocation(groupId))
    await world.clock.advance(MINUTE_MS)
    hans.sendText('Fresh water below the saddle.')
    await world.clock.advance(MINUTE_MS)
    lena.setInternet(false)
    await giulia.dispatch(sendText(groupId, 'Lunch at Rifugio Averau?'))
    await world.clock.advance(MINUTE_MS)
    await lena.dispatch(sendQuickMessage(groupId, 'on_my_way'))
    await world.clock.advance(20 * SECOND_MS)
    await giulia.dispatch(getFreshPosition())
  },

  async map({ world, language, show }) {
    const { groupId, giulia, marco, lena, ines, pierre } = await createAltaVia(world, { language })
    for (const phone of [marco, pierre, lena, ines]) {
      await phone.dispatch(shareLocation(groupId))
      await world.clock.advance(3 * MINUTE_MS)
    }
    await show(giulia, 'GroupMap', { groupId })
  },

  async sos({ world, language, show }) {
    const { groupId, giulia } = await createAltaVia(world, { language, trackers: TRACKERS })
    await giulia.dispatch(getFreshPosition())
    await giulia.dispatch(startSos(groupId))
    await world.clock.advance(3 * MINUTE_MS + 22 * SECOND_MS)
    await show(giulia, 'Sos', { groupId })
  }
})
