import { createEmitter } from '../../src/tools/emitter'
import { attachCompanionApp } from './companion'
import { createMedium } from './medium'
import { createSeededRandom } from './seededRandom'
import { createTracker } from './tracker'

/**
 * A simulated Meshtastic mesh on `clock`. The same `seed` and the same calls give the same run. Every node hears every
 * other without loss until `setLink` or `setInRange` says otherwise.
 */
export function createFakeMesh({ clock, seed = 1 }) {
  const random = createSeededRandom(seed)
  const medium = createMedium({ clock, random })
  const advertising = createEmitter()
  const trackers = []

  const addNode = (options) => createTracker({ clock, random, medium, onAdvertisingChange: advertising.emit }, options)

  return {
    clock,
    /** The nodes that phones can find over Bluetooth. */
    trackers,
    transmissions: medium.transmissions,
    onAdvertisingChange: advertising.subscribe,

    addTracker(options = {}) {
      const tracker = addNode(options)
      trackers.push(tracker)
      advertising.emit()
      return tracker
    },
    /** Adds a configured node that has only the public channel and no phone. It relays what it cannot read. */
    addStranger: (options) => addNode({ isConfigured: true, ...options }),
    addCompanion(options) {
      const node = addNode({ isConfigured: true, ...options })
      return attachCompanionApp(node, { clock, random, subscribeToAdvertising: advertising.subscribe })
    },

    /** Sets the symmetric link between two nodes: a loss probability per frame, or null for no link. */
    setLink: medium.setLink,
    /** Takes a node out of everyone's radio range, or restores its links. */
    setInRange: medium.setInRange,
    /** While `rule(transmission, receiver)` returns true, that receiver loses that frame. Null removes the rule. */
    setLossRule: medium.setLossRule
  }
}
