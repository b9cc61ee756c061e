import { createChatWorld } from '../../../test/support/chat'
import { SECOND_MS } from '../../tools/durations'

const mockRenderedBodies = new Set()

// A Profiler reports a render of any component inside the real bubble.
jest.mock('../../ui/message/MessageBubble', () => {
  const { Profiler } = require('react')
  const { MessageBubble: ActualMessageBubble } = jest.requireActual('../../ui/message/MessageBubble')
  return {
    MessageBubble: (props) => (
      <Profiler id={props.message.id} onRender={() => mockRenderedBodies.add(props.message.body)}>
        <ActualMessageBubble {...props} />
      </Profiler>
    )
  }
})

/** The bodies of the messages whose bubbles render while `action` runs. */
async function listRenderedBodies(action) {
  mockRenderedBodies.clear()
  await action()
  return [...mockRenderedBodies]
}

/** An open chat with three messages. Lena has gone offline before the last one. */
async function showConversation() {
  const chat = await createChatWorld()
  await chat.showChat()
  await chat.say(chat.giulia, 'First')
  await chat.say(chat.marco, 'Second')
  chat.lena.setInternet(false)
  await chat.say(chat.giulia, 'Third')
  return chat
}

describe('rows that render again', () => {
  it('are only the new one when a message arrives', async () => {
    const { marco, say } = await showConversation()

    expect(await listRenderedBodies(() => say(marco, 'Fourth'))).toEqual(['Fourth'])
  })

  it('are only the new one when the user sends a message', async () => {
    const { world } = await showConversation()
    await world.type('Message', 'Fourth')

    expect(await listRenderedBodies(() => world.press('Send'))).toEqual(['Fourth'])
  })

  it('are only the confirmed one when a receipt arrives', async () => {
    const { world, lena } = await showConversation()

    const renderedBodies = await listRenderedBodies(() => {
      lena.setInternet(true)
      return world.advance(10 * SECOND_MS)
    })

    expect(renderedBodies).toEqual(['Third'])
  })

  it('are none while the user types and the draft is saved', async () => {
    const { world } = await showConversation()

    const renderedBodies = await listRenderedBodies(async () => {
      for (const text of ['O', 'On', 'On my']) await world.type('Message', text)
      await world.advance(10 * SECOND_MS)
    })

    expect(renderedBodies).toEqual([])
  })

  it('are none when the internet is lost', async () => {
    const { world, giulia } = await showConversation()

    expect(await listRenderedBodies(() => world.run(() => giulia.setInternet(false)))).toEqual([])
  })
})
