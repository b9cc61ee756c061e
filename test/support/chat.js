import { screen } from '@testing-library/react-native'

import { sendText } from '../../src/store/outbox'
import { getRadioChannelUrl, selectTracker } from '../../src/store/tracker'
import { SECOND_MS } from '../../src/tools/durations'
import { createScreenWorld } from './screens'

/** The bubble whose screen reader label contains `text`. */
export const getBubble = (text) => screen.getByRole('button', { name: new RegExp(`, ${text}.*\\d\\d:\\d\\d`) })

/**
 * A group of Giulia, Marco and Lena, whose phones get the `addPhone` options in `phoneOptions`.
 * `showChat` renders Giulia's phone on the group's chat.
 */
export async function createChatWorld(phoneOptions = {}) {
  const world = createScreenWorld()
  const giulia = await world.addPhone({ name: 'Giulia', ...phoneOptions.giulia })
  const marco = await world.addPhone({ name: 'Marco', ...phoneOptions.marco })
  const lena = await world.addPhone({ name: 'Lena', ...phoneOptions.lena })
  const groupId = await world.createGroup('Alta Via 1', [giulia, marco, lena])

  /** Dispatches `actionCreator(groupId, ...parameters)` on `phone` and lets the message and its receipts arrive. */
  async function send(phone, actionCreator, ...parameters) {
    await world.run(() => phone.dispatch(actionCreator(groupId, ...parameters)))
    await world.advance(10 * SECOND_MS)
  }

  /** Adds Hans, who uses the Meshtastic app on the group's channel. Giulia needs a tracker. */
  function addCompanion() {
    const hans = world.mesh.addCompanion({ name: 'Hans' })
    hans.joinFromUrl(giulia.dispatch(getRadioChannelUrl(groupId, giulia.select(selectTracker))))
    return hans
  }

  return {
    addCompanion,
    world,
    groupId,
    giulia,
    marco,
    lena,
    send,
    say: (phone, text) => send(phone, sendText, text),
    showChat: () => world.show(giulia, 'Chat', { groupId })
  }
}
