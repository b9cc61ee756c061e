// The browser side of `npm run screenshots`. It builds a scene's world, and asks runScenes.mjs for input and images.
import dayjs from 'dayjs'
import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'

import { App } from '../../src/App'
import { createI18n } from '../../src/i18n'
import { navigationRequested } from '../../src/store/app'
import { createWorld } from '../world'
import { scaleText } from './scaleText'

const root = createRoot(document.getElementById('root'))

function createSceneTools(world, language) {
  async function runStep(step) {
    await world.clock.advance(0)
    document.getElementById('time').textContent = dayjs(world.clock.now()).format('HH:mm')
    await window.performStep(step)
    await world.clock.advance(0)
  }

  async function render(element) {
    flushSync(() => root.render(null))
    root.render(element)
    await runStep({ type: 'settle' })
  }

  async function open(phone, screen, params) {
    phone.dispatch(navigationRequested({ screen, params }))
    await runStep({ type: 'settle' })
  }

  return {
    world,
    language,
    t: createI18n(language).t,
    render,
    open,
    async show(phone, screen, params) {
      await render(<App runtime={phone.runtime} />)
      if (screen) await open(phone, screen, params)
    },
    press: (name) => runStep({ type: 'press', name }),
    hold: (name, durationMs) => runStep({ type: 'press', name, durationMs }),
    type: (label, text) => runStep({ type: 'type', label, text }),
    scroll: (distance = Number.MAX_SAFE_INTEGER) => runStep({ type: 'scroll', distance }),
    capture: (state) => runStep({ type: 'capture', state })
  }
}

/** Registers the scenes of one file in scenes/, by name. docs/preview.md describes the tools that a scene receives. */
export function defineScenes(scenes) {
  window.sceneNames = Object.keys(scenes)
  window.scaleText = scaleText
  window.runScene = async (name, language) => {
    const world = createWorld()
    const tools = createSceneTools(world, language)
    try {
      await scenes[name](tools)
      await tools.capture()
    } finally {
      flushSync(() => root.render(null))
      world.stop()
    }
  }
}
