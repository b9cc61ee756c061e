import { I18nextProvider } from 'react-i18next'

import { CrashScreen } from '../../../src/screens/CrashScreen'
import { saveContact } from '../../../src/store/contacts'
import { createGroup } from '../../../src/store/groups'
import { UiProvider } from '../../../src/ui'
import { createAltaVia } from '../../sampleData'
import { defineScenes } from '../defineScenes'

defineScenes({
  async settings({ world, language, t, show, press, scroll, capture }) {
    const { giulia } = await createAltaVia(world, { language, trackers: ['giulia', 'marco', 'lena'] })
    await giulia.dispatch(createGroup('Via Francigena 2027'))
    await giulia.dispatch(saveContact({ name: 'Mamma', phone: '+393331234567' }))
    await giulia.dispatch(saveContact({ name: 'Davide', phone: '+393471234567' }))
    await show(giulia, 'Settings')
    await capture('top')
    await press(t('common:settings.displayName'))
    await capture('name')
    await press(t('common:actions.close'))
    await press(t('common:settings.language'))
    await capture('language')
    await press(t('common:actions.close'))
    await press(t('common:settings.statistics.title'))
    await scroll()
    await capture('end')
    await press(t('common:settings.leaveGroup'))
    await capture('leave')
    await press(t('common:actions.close'))
    await press(t('common:deleteData.action'))
    await capture('delete')
    giulia.setInternet(false)
    giulia.tracker.powerOff()
    await world.clock.advance(10_000)
  },

  async 'settings-discard'({ world, language, t, show, type, press }) {
    await show(await world.addPhone({ name: 'Giulia', language }), 'Settings')
    await press(t('common:settings.displayName'))
    await type(t('common:displayName.label'), 'Giulia B.')
    await press(t('common:actions.close'))
  },

  async 'settings-fresh'({ world, language, show }) {
    const giulia = await world.addPhone({ name: 'Giulia', language })
    giulia.platform.permissions.setStatus('notifications', 'blocked')
    await giulia.restart()
    await show(giulia, 'Settings')
  },

  async about({ world, language, t, show, press, scroll, capture }) {
    await show(await world.addPhone({ name: 'Giulia', language }), 'About')
    await capture('top')
    await scroll(700)
    await capture('privacy')
    await scroll()
    await capture('end')
    await press(t('common:licenses.title'))
    await capture('licenses')
    await press('abort-controller')
    await capture('license')
    await press(t('common:actions.close'))
    await press('GPL-3.0-only')
  },

  async starting({ world, language, show }) {
    const giulia = await world.addPhone({ name: 'Giulia', language })
    await giulia.runtime.stop()
    await show(giulia)
  },

  async 'storage-failure'({ world, language, show }) {
    const giulia = await world.addPhone({ name: 'Giulia', language })
    giulia.platform.locale.setLanguageCodes([language])
    giulia.platform.secureStorage.setReadable(false)
    await giulia.restart()
    await show(giulia)
  },

  async 'disk-full'({ world, language, t, show, type, press }) {
    const giulia = await world.addPhone({ name: 'Giulia', language })
    giulia.platform.disk.isFull = true
    await show(giulia, 'Settings')
    await press(t('common:settings.displayName'))
    await type(t('common:displayName.label'), 'Giulia B.')
    await press(t('common:actions.save'))
  },

  async crash({ world, language, render }) {
    const { runtime } = await world.addPhone({ name: 'Giulia', language })
    await render(
      <I18nextProvider i18n={runtime.i18n}>
        <UiProvider platform={runtime.platform}>
          <CrashScreen />
        </UiProvider>
      </I18nextProvider>
    )
  }
})
