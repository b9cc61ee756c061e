import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { createWorld } from '../../dev/world'
import { App } from '../../src/App'
import { navigationRequested } from '../../src/store/app'

// Longer than the longest transition.
const TRANSITION_MS = 400

/**
 * A world with helpers that render the whole app of one of its phones. Call it inside a test or `beforeEach`.
 * After rendering, run anything that changes the phone's state through `run`.
 */
export function createScreenWorld() {
  const world = createWorld()

  /** Runs `action`, then the app's pending work, then the transitions that it started. */
  async function run(action = () => {}) {
    await act(async () => {
      await world.clock.runUntil(Promise.resolve(action()))
      await world.clock.advance(0)
    })
    await act(() => world.clock.advance(0))
    await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS))
  }

  const open = (phone, name, params) => run(() => phone.dispatch(navigationRequested({ screen: name, params })))

  return {
    ...world,
    run,
    open,
    async show(phone, name, params) {
      render(<App runtime={phone.runtime} />)
      await run()
      if (name) await open(phone, name, params)
    },
    async advance(durationMs) {
      await act(() => world.clock.advance(durationMs))
      await run()
    },
    press: (name, role = 'button') => run(() => void fireEvent.press(screen.getByRole(role, { name }))),
    type: (label, text) => run(() => fireEvent.changeText(screen.getByLabelText(label), text))
  }
}
