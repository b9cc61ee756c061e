import { formatUint32 } from '../../protocol/identifiers'
import { selectHasGroupRadio } from '../../store/connectivity'
import { groupAdded, groupRemoved, selectGroups } from '../../store/groups'
import { membersChanged, selectMember, updateMember } from '../../store/members'
import { messagesChanged, updateGroup } from '../../store/messages'
import { unsavedSosComposed } from '../../store/outbox'
import { areBytesEqual } from '../../tools/bytes'
import { createMutex } from '../../tools/mutex'
import { watchSelector } from '../watchSelector'
import { createGroupRadio } from './groupRadio'
import { getNodeName } from './receiver'
import { createTransmitQueue } from './transmitQueue'

const selectRadioAvailability = (state) =>
  Object.fromEntries(selectGroups(state).map(({ id }) => [id, selectHasGroupRadio(state, id)]))

/** The radio route: one transmit queue for the tracker, and each packet handed to the group whose channel it used. */
export function startRadioService(context) {
  const { store, keyring, meshLink, startListening } = context
  const queue = createTransmitQueue(context)
  const groupRadios = new Map()
  const runInOrder = createMutex()

  const addGroup = (group) => groupRadios.set(group.id, createGroupRadio(context, queue, group))

  function removeGroup(groupId) {
    groupRadios.get(groupId).stop()
    groupRadios.delete(groupId)
  }

  function findGroup({ channel, isBroadcast }) {
    if (!channel || !isBroadcast) return undefined
    return selectGroups(store.getState()).find(
      ({ id, radioChannelName }) =>
        radioChannelName === channel.name && areBytesEqual(keyring.getGroupKeys(id).psk, channel.psk)
    )
  }

  function handlePacket(packet) {
    runInOrder(async () => {
      await groupRadios.get(findGroup(packet)?.id)?.handlePacket(packet)
      // A packet without a signal strength is a replay from the tracker's node database.
      if (packet.rssi === null) return
      for (const groupRadio of groupRadios.values()) await groupRadio.handleNodeHeard(packet)
    }).catch((error) => console.warn(`Packet ${packet.packetId} could not be stored:`, error))
  }

  /** A companion's name can arrive long after its first text. */
  function renameCompanion(node) {
    const memberId = formatUint32(node.nodeNumber)
    const displayName = getNodeName(node)
    for (const groupId of groupRadios.keys()) {
      const member = selectMember(store.getState(), groupId, memberId)
      if (member?.source !== 'radio' || !displayName || member.displayName === displayName) continue
      const rename = (transaction) =>
        updateMember(transaction, memberId, (current, { isNew }) => !isNew && { displayName })
      store.dispatch(updateGroup(groupId, rename)).catch(console.warn)
    }
  }

  function handleAvailability(availability) {
    groupRadios.forEach((groupRadio, groupId) => groupRadio.setAvailable(availability[groupId]))
    queue.resume()
  }

  const listenForGroup = (actionCreator, handle) =>
    startListening({ actionCreator, effect: ({ payload }) => handle(groupRadios.get(payload.groupId), payload) })

  selectGroups(store.getState()).forEach(addGroup)

  const subscriptions = [
    meshLink.onPacket(handlePacket),
    meshLink.onNode(renameCompanion),
    startListening({ actionCreator: groupAdded, effect: ({ payload }) => addGroup(payload) }),
    startListening({ actionCreator: groupRemoved, effect: ({ payload }) => removeGroup(payload.groupId) }),
    listenForGroup(messagesChanged, (groupRadio) => groupRadio.handleMessagesChanged()),
    listenForGroup(membersChanged, (groupRadio) => groupRadio.handleMembersChanged()),
    listenForGroup(unsavedSosComposed, (groupRadio, { payload }) => groupRadio.sendUnsaved(payload)),
    watchSelector(context, selectRadioAvailability, handleAvailability)
  ]

  return {
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      for (const groupId of [...groupRadios.keys()]) removeGroup(groupId)
      queue.stop()
    }
  }
}
