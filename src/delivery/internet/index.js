import { isAnyOf } from '@reduxjs/toolkit'

import { createPositionPayload } from '../../protocol/payload'
import { foregroundChanged } from '../../store/app'
import { internetChanged, syncRequested } from '../../store/connectivity'
import { groupAdded, groupRemoved, selectGroup, selectGroups } from '../../store/groups'
import { membersChanged, positionReportRequested } from '../../store/members'
import { messagesArrived, messagesChanged } from '../../store/messages'
import { messageComposed, unsavedSosComposed } from '../../store/outbox'
import { selectIsOnboarded } from '../../store/profile'
import { toBase64url } from '../../tools/bytes'
import { watchSelector } from '../watchSelector'
import { createLogReader } from './logReader'
import { createReceiptUploader } from './receiptUploader'
import { createUploader } from './uploader'

/** The internet route: keeps the socket joined to every group, reads their logs and uploads what the server lacks. */
export function startInternetService(context) {
  const { store, api, keyring, startListening } = context
  const { socket } = api
  const uploader = createUploader(context)
  const groupWorkers = new Map()

  function joinGroups(groupIds) {
    const groups = groupIds.map((groupId) => ({
      groupId,
      accessToken: toBase64url(keyring.getGroupKeys(groupId).accessToken)
    }))
    if (groups.length > 0) socket.send({ type: 'join', groups })
  }

  function addGroup({ id }) {
    groupWorkers.set(id, { log: createLogReader(context, id), receipts: createReceiptUploader(context, id) })
    joinGroups([id])
  }

  function removeGroup(groupId) {
    groupWorkers.get(groupId).log.stop()
    groupWorkers.get(groupId).receipts.stop()
    groupWorkers.delete(groupId)
    socket.send({ type: 'leave', groupIds: [groupId] })
  }

  function handleFrame(frame) {
    if (frame.type === 'message' || frame.type === 'receipt') {
      groupWorkers.get(frame.groupId)?.log.handleEvent(frame)
      return
    }
    for (const head of frame.groups) {
      groupWorkers.get(head.groupId)?.log.handleHead(head)
      groupWorkers.get(head.groupId)?.receipts.sendAll()
    }
    // A `join` can be lost to an error on the server.
    if (frame.type === 'pong' && frame.groups.length < groupWorkers.size) joinGroups([...groupWorkers.keys()])
  }

  function handleStatusChange(isOnline) {
    store.dispatch(internetChanged(isOnline))
    if (isOnline) uploader.requestNow()
  }

  function handleComposedMessage() {
    if (!socket.isOnline()) socket.probe()
    uploader.requestNow()
  }

  function handleGroupChange({ payload: { groupId } }) {
    uploader.request()
    groupWorkers.get(groupId)?.receipts.sendNew()
  }

  // A report is not stored, so a failure is final. The next report replaces it.
  function reportPosition({ payload: { groupId, position } }) {
    const group = selectGroup(store.getState(), groupId)
    if (!group || !socket.isOnline()) return
    uploader.uploadPayload(groupId, createPositionPayload(group.memberId, position)).catch(() => {})
  }

  function handleArrivedMessages({ payload: { messages } }) {
    if (messages.some(({ sosCounter }) => sosCounter !== null)) uploader.requestNow()
  }

  selectGroups(store.getState()).forEach(addGroup)

  const subscriptions = [
    socket.onOpen(() => joinGroups([...groupWorkers.keys()])),
    socket.onFrame(handleFrame),
    socket.onStatusChange(handleStatusChange),
    startListening({ actionCreator: groupAdded, effect: ({ payload }) => addGroup(payload) }),
    startListening({ actionCreator: groupRemoved, effect: ({ payload }) => removeGroup(payload.groupId) }),
    startListening({ matcher: isAnyOf(messagesChanged, membersChanged), effect: handleGroupChange }),
    startListening({ actionCreator: messageComposed, effect: handleComposedMessage }),
    startListening({ actionCreator: positionReportRequested, effect: reportPosition }),
    startListening({ actionCreator: messagesArrived, effect: handleArrivedMessages }),
    startListening({ actionCreator: unsavedSosComposed, effect: ({ payload }) => uploader.queueUnsavedSos(payload) }),
    startListening({
      predicate: (action) => syncRequested.match(action) || (foregroundChanged.match(action) && action.payload),
      effect: socket.probe
    }),
    // The phone does not contact the server before its user has finished onboarding.
    watchSelector(context, selectIsOnboarded, (isOnboarded) => isOnboarded && socket.start())
  ]

  return {
    stop() {
      socket.stop()
      subscriptions.forEach((unsubscribe) => unsubscribe())
      uploader.stop()
      for (const groupId of [...groupWorkers.keys()]) removeGroup(groupId)
    },
    // The record is only a random id and a hash, so deletion goes ahead when the server cannot be reached.
    prepareDeletion: () => socket.isOnline() && api.deleteDevice().catch(() => {})
  }
}
