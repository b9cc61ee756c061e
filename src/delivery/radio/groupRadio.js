import { decodeFrame } from '../../protocol/radioFrames'
import { updateGroup } from '../../store/messages'
import { createProfileSender } from './profileSender'
import { receiveFrame, receivePosition, receiveText } from './receiver'
import { createRadioSync } from './sync'
import { createTextSender } from './textSender'

/** The radio route of one group: what it sends, and what it does with the packets of its channel. */
export function createGroupRadio(context, queue, group) {
  const { store, meshLink } = context
  const textSender = createTextSender(context, queue, group)
  const queueProfile = createProfileSender(context, queue, group)
  const sync = createRadioSync(context, queue, group)

  const update = (operation) => store.dispatch(updateGroup(group.id, operation))

  async function handlePrivatePacket(packet, hopCount) {
    const frame = decodeFrame(packet.payload)
    if (!frame || frame.senderId === group.memberId) return
    const messages = await update((transaction) =>
      receiveFrame(transaction, frame, { receivedAt: packet.receivedAt, readCachedWindow: sync.readWindow })
    )
    if (!messages) return
    messages.forEach((message) => sync.handleMessage(message, hopCount))
    await sync.handleFrame(frame, hopCount)
  }

  return {
    /** Stores a broadcast on the group's channel, and only then lets sync answer it. */
    async handlePacket(packet) {
      const hopCount = packet.hopCount ?? 0
      const node = meshLink.getNode(packet.from)
      if (packet.port === 'private') await handlePrivatePacket(packet, hopCount)
      if (packet.port === 'position') await update((transaction) => receivePosition(transaction, packet, node))
      if (packet.port === 'text') {
        const message = await update((transaction) => receiveText(transaction, packet, node))
        if (message) sync.handleMessage(message, hopCount)
      }
    },
    /** Any packet, on any channel, proves that a node is in range. */
    async handleNodeHeard(packet) {
      textSender.handleNodeHeard()
      await sync.handleNodeHeard(packet.from, packet.hopCount ?? 0)
    },
    handleMessagesChanged() {
      textSender.update()
      sync.handleMessagesChanged()
    },
    handleMembersChanged: queueProfile,
    sendUnsaved: textSender.sendUnsaved,
    setAvailable(isAvailable) {
      sync.setEnabled(isAvailable)
      textSender.update()
      queueProfile()
    },
    stop() {
      textSender.stop()
      sync.stop()
      queue.removeGroup(group.id)
    }
  }
}
