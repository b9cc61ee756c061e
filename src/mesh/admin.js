import { toEpochSeconds } from '../tools/durations'
import { getChangedSlots, holdsChannel, isEnabledSlot, matchesPlannedSlot, planSlots } from './channels'
import { createMeshError } from './errors'
import { encodeAdminRequest } from './frames'
import { RESPONSE_TIMEOUT_MS } from './session'

export function writeAdminRequest(session, command, packetId = session.createPacketId()) {
  return session.write(encodeAdminRequest({ nodeNumber: session.device.nodeNumber, packetId, command }))
}

/** Resolves with the response's `payloadVariant`, or with null for a setter, once the tracker has handled `command`. */
export async function runAdminCommand(session, command) {
  const packetId = session.createPacketId()
  const reply = session.waitForReply(packetId, RESPONSE_TIMEOUT_MS)
  await writeAdminRequest(session, command, packetId)
  const { failure, errorCode, adminResponse } = await reply
  if (failure) throw createMeshError(failure, `No response to ${command.case}: ${failure}`)
  if (errorCode !== 0) throw createMeshError('refused', `${command.case} refused with code ${errorCode}`)
  return adminResponse
}

export function assertWritable({ isManaged, owner }, { addsChannels }) {
  if (isManaged) throw createMeshError('managed', 'A tracker with is_managed ignores local admin messages')
  if (addsChannels && owner?.isLicensed) throw createMeshError('licensed', 'A tracker with is_licensed erases PSKs')
}

export const writeTime = (session, time) =>
  runAdminCommand(session, { case: 'setTimeOnly', value: toEpochSeconds(time) })

export async function writeSlot(session, plannedSlot) {
  const { slots } = session.device
  const { index } = plannedSlot
  if (!isEnabledSlot(plannedSlot) || !holdsChannel(slots[index], plannedSlot.settings)) {
    // While the slot's content is uncertain, nothing is sent on it or attributed to it.
    slots[index] = null
    // The firmware encrypts each retransmission with the slot's current PSK, which would hand it to another group.
    if (isEnabledSlot(plannedSlot)) await session.waitForRetransmissions(index)
  }
  await runAdminCommand(session, { case: 'setChannel', value: plannedSlot })
}

async function readSlot(session, index) {
  const response = await runAdminCommand(session, { case: 'getChannelRequest', value: index + 1 })
  if (response?.case !== 'getChannelResponse') throw createMeshError('refused', `No channel returned for ${index}`)
  session.device.slots[index] = response.value
  session.notifyChange()
  return response.value
}

/** Applies `change` (see `planSlots`) without a reboot and reads each written slot back. */
export async function writeChannels(session, change) {
  const { device } = session
  const changedSlots = getChangedSlots(device.slots, planSlots(device.slots, change))
  if (changedSlots.length === 0) return
  assertWritable(device, { addsChannels: change.add?.length > 0 })

  for (const plannedSlot of changedSlots) {
    // The slot is read even after a failed write, which may or may not have applied.
    const writeError = await writeSlot(session, plannedSlot).catch((error) => error)
    if (!matchesPlannedSlot(await readSlot(session, plannedSlot.index), plannedSlot)) {
      throw writeError ?? createMeshError('notApplied', `Slot ${plannedSlot.index} differs from what was written`)
    }
  }
}
