import { decodePayload } from '../../protocol/payload'
import { decodeFrame } from '../../protocol/radioFrames'
import { updateGroup } from '../../store/messages'
import { decodeUtf8 } from '../../tools/bytes'
import { reportUnsavedSos } from '../ingestion'
import { createProfileSender } from './profileSender'
import { receiveFrame, receivePosition, receiveText } from './receiver'
import { createRadioSync } from './sync'
import { createTextSender } from './textSender'
import { createUnsavedSosSender } from './unsavedSosSender'

function decodePayloads({ port, payload }) {
  if (port === 'text') return [decodePayload(decodeUtf8(payload))]
  return decodeFrame(payload)?.records.map((record) => record.payload) ?? []
}

/** The radio route of one group: what it sends, and what it does with the packets of its channel. */
export function createGroupRadio(context, queue, group) {
  const { store, meshLink } = context
  // A packet that was being handled when an earlier membership ended may have left a job behind.
  queue.removeGroup(group.id)
  const textSender = createTextSender(context, queue, group)
  const profileSender = createProfileSender(context, queue, group)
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
    await sync.handleFrame(frame, { hopCount, nodeNumber: packet.from })
  }

  async function storeAndAnswer(packet) {
    const hopCount = packet.hopCount ?? 0
    const node = meshLink.getNode(packet.from)
    if (packet.port === 'private') await handlePrivatePacket(packet, hopCount)
    if (packet.port === 'position') await update((transaction) => receivePosition(transaction, packet, node))
    if (packet.port === 'text') {
      const message = await update((transaction) => receiveText(transaction, packet, node))
      if (message) sync.handleMessage(message, hopCount)
    }
  }

  return {
    /** Stores a broadcast on the group's channel, and only then lets sync answer it. */
    async handlePacket(packet) {
      try {
        await storeAndAnswer(packet)
      } catch (error) {
        reportUnsavedSos(context, { groupId: group.id, payloads: decodePayloads(packet), route: 'radio' })
        throw error
      }
    },
    /** Any packet, on any channel, proves that a node is in range. */
    async handleNodeHeard(packet) {
      textSender.handleNodeHeard()
      profileSender.handleNodeHeard()
      await sync.handleNodeHeard(packet.from, packet.hopCount ?? 0)
    },
    handleMessagesChanged() {
      textSender.update()
      sync.handleMessagesChanged()
    },
    handleMembersChanged: profileSender.update,
    sendUnsaved: createUnsavedSosSender(queue, group.id),
    setAvailable(isAvailable) {
      sync.setEnabled(isAvailable)
      textSender.update()
      profileSender.update()
    },
    stop() {
      textSender.stop()
      sync.stop()
      queue.removeGroup(group.id)
    }
  }
}
