import { createTestMesh } from './specSupport'

describe('medium', () => {
  test.each([
    { preset: 'LONG_FAST', byteLength: 20, expectedMs: 559 },
    { preset: 'LONG_FAST', byteLength: 200, expectedMs: 1911 },
    { preset: 'MEDIUM_FAST', byteLength: 60, expectedMs: 252 }
  ])('a text of $byteLength bytes takes $expectedMs ms on $preset', async ({ preset, byteLength, expectedMs }) => {
    const { clock, mesh, addClient } = createTestMesh()
    addClient({ preset }).sendText('a'.repeat(byteLength))
    await clock.advance(5000)
    expect(mesh.transmissions[0].airtimeMs).toBe(expectedMs)
  })

  test('two senders that cannot hear each other collide at the node between them', async () => {
    const { clock, addChain } = createTestMesh()
    const [left, middle, right] = addChain(3)
    left.sendText('left')
    right.sendText('right')
    await clock.advance(20_000)
    expect(middle.readTexts()).toEqual([])
  })

  test('a sender waits for a transmission that it can hear', async () => {
    const { clock, addChain } = createTestMesh()
    const [first, second] = addChain(2)
    first.sendText('a'.repeat(200), { hopLimit: 0 })
    await clock.advance(500)
    second.sendText('second', { hopLimit: 0 })
    await clock.advance(20_000)
    expect([first.readTexts().length, second.readTexts().length]).toEqual([1, 1])
  })

  async function runLossyLink(seed) {
    const { clock, mesh, addChain, listTransmissions } = createTestMesh(seed)
    const [sender, receiver] = addChain(2)
    mesh.setLink(sender.tracker, receiver.tracker, 0.35)
    for (let index = 0; index < 400; index++) {
      sender.sendPrivate({ hopLimit: 0 })
      await clock.advance(20_000)
    }
    return listTransmissions('private').map(({ receivers }) => receivers.length)
  }

  test('a link loses frames at its loss probability', async () => {
    const receiverCounts = await runLossyLink(1)
    expect(receiverCounts.filter((count) => count === 0).length / receiverCounts.length).toBeCloseTo(0.35, 1)
  })

  test('the same seed loses the same frames', async () => {
    expect(await runLossyLink(2)).toEqual(await runLossyLink(2))
  })

  test('different presets do not hear each other', async () => {
    const { clock, addClient } = createTestMesh()
    const receiver = addClient({ preset: 'MEDIUM_FAST' })
    addClient().sendText('ciao')
    await clock.advance(20_000)
    expect(receiver.readTexts()).toEqual([])
  })
})
