import { PortNum } from './protobuf'
import { createTestMesh, GROUP_CHANNEL } from './specSupport'

// Produced by Meshtastic's Python library for the channel "ViaTest4k7q".
const CHANNEL_SET = 'CjMSIHoBZT9XoWP06kq2j-6slOdPLEwCMlU8bwILT20OE0_fGgtWaWFUZXN0NGs3cToCCCASCggBOANAA0gBaAE'

function createPair() {
  const { clock, mesh, addClient } = createTestMesh()
  const companion = mesh.addCompanion({ name: 'Ottavio' })
  companion.joinChannel(GROUP_CHANNEL)
  return { clock, companion, member: addClient() }
}

describe('companion', () => {
  test('adds the channel of an add-channel URL to a free slot', () => {
    const companion = createTestMesh().mesh.addCompanion()
    companion.joinFromUrl(`https://meshtastic.org/e/?add=true#${CHANNEL_SET}`)
    expect(companion.channels[1]).toMatchObject({ name: 'ViaTest4k7q', positionPrecision: 32 })
  })

  test('shows texts and no private packets', async () => {
    const { clock, companion, member } = createPair()
    member.sendPrivate()
    member.sendText('ciao')
    await clock.advance(20_000)
    expect(companion.messages).toMatchObject([{ text: 'ciao', channelName: GROUP_CHANNEL.name }])
  })

  test('a reaction names the packet that it answers', async () => {
    const { clock, companion, member } = createPair()
    companion.sendReaction(42, '👍')
    await clock.advance(20_000)
    expect(member.readPackets(PortNum.TEXT_MESSAGE_APP)).toMatchObject([
      { channel: 1, data: { replyId: 42, emoji: 1 } }
    ])
  })

  test('a direct message arrives on channel 0, addressed to the node', async () => {
    const { clock, companion, member } = createPair()
    companion.sendDirectMessage(member.tracker, 'ciao')
    await clock.advance(20_000)
    const expectedHeader = { to: member.tracker.nodeNumber, channel: 0, pkiEncrypted: true }
    expect(member.readPackets(PortNum.TEXT_MESSAGE_APP)).toMatchObject([expectedHeader])
  })
})
