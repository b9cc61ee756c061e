import { SECOND_MS } from '../tools/durations'
import { delay } from '../tools/timer'
import { assertWritable, runAdminCommand, writeAdminRequest, writeSlot, writeTime } from './admin'
import { findSlot, getChangedSlots, isPrimarySlot } from './channels'
import { createMeshError } from './errors'
import { findDifferences, hasFields, planSetup } from './setupPlan'

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS
// The firmware reboots 7 s after a commit.
const REBOOT_DELAY_MS = 8 * SECOND_MS
const RECONNECT_DELAY_MS = 3 * SECOND_MS
const MAX_RECONNECT_COUNT = 6

async function writeSlots(session, plannedSlots) {
  const { slots } = session.device
  const changedSlots = getChangedSlots(slots, plannedSlots)
  const primary = slots.find(isPrimarySlot)
  // A primary that moves is copied before it is overwritten, so an interruption cannot lose its PSK.
  const movedPrimary = primary && findSlot(changedSlots, primary.settings)
  for (const slot of new Set([movedPrimary, ...changedSlots].filter(Boolean))) {
    await writeSlot(session, slot)
    slots[slot.index] = slot
  }
}

async function writeSections(session, sections) {
  const { config } = session.device
  for (const [section, fields] of Object.entries(sections)) {
    if (hasFields(config[section], fields)) continue
    // set_config replaces the whole section. Spreading the message keeps the fields of newer firmware.
    const payloadVariant = { case: section, value: { ...config[section], ...fields } }
    await runAdminCommand(session, { case: 'setConfig', value: { payloadVariant } }).catch((error) => {
      // The response can be lost while the node number changes; the read-back decides.
      if (section !== 'lora' || error.reason !== 'timeout') throw error
    })
    // The firmware installs a role's defaults in the other sections.
    if (section === 'device') await session.refreshConfig()
  }
}

/** Returns whether the tracker is known to have received the commit. It answers by turning Bluetooth off. */
async function commitSettings(session) {
  try {
    await writeAdminRequest(session, { case: 'commitEditSettings', value: true })
  } catch {
    return false
  }
  if (await session.waitForDisconnection(SHUTDOWN_TIMEOUT_MS)) return true
  throw createMeshError('notApplied', `No reboot within ${SHUTDOWN_TIMEOUT_MS} ms of commit_edit_settings`)
}

async function reconnectAfterReboot(clock, reconnect) {
  await delay(clock, REBOOT_DELAY_MS)
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await reconnect()
    } catch (error) {
      if (error.reason === 'cancelled' || attemptCount === MAX_RECONNECT_COUNT) throw error
    }
    await delay(clock, RECONNECT_DELAY_MS)
  }
}

/**
 * Writes the whole configuration in one settings transaction, waits for the reboot and reads everything back.
 * `onProgress(step)` is awaited before each of SETUP_STEPS; nothing is written before its first call.
 */
export async function runSetup(initialSession, settings, { clock, reconnect, onProgress }) {
  let session = initialSession
  // Sections are written whole, so the plan starts from their current values.
  await session.refreshConfig()
  assertWritable(session.device, { addsChannels: true })
  const plan = planSetup(session.device, settings)

  await onProgress('owner')
  await writeTime(session, clock.now())
  await runAdminCommand(session, { case: 'beginEditSettings', value: true })
  await runAdminCommand(session, { case: 'setOwner', value: plan.owner })

  await onProgress('channels')
  await writeSlots(session, plan.slots)

  await onProgress('radio')
  await writeSections(session, plan.sections)
  // The commit must be addressed to the current node number, which firmware 2.8.0 does not announce.
  await session.refreshConfig()

  await onProgress('restart')
  const isCommitReceived = await commitSettings(session)
  session = await reconnectAfterReboot(clock, reconnect)
  if (!isCommitReceived) {
    // An open transaction reads back as if it were saved. The link can also drop because the commit did arrive,
    // before the write is confirmed, so a second failure at this same write counts as received.
    await commitSettings(session)
    session = await reconnectAfterReboot(clock, reconnect)
  }

  await onProgress('verification')
  const differences = findDifferences(session.device, plan)
  if (differences.length > 0) throw createMeshError('notApplied', `Read-back differs in: ${differences.join(', ')}`)
}
