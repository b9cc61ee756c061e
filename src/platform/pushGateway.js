/**
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<void>} register Links a vendor's device token to this install. Rejects when the gateway is unreachable.
 * @property {(listener: () => void) => () => void} onMessage Reports that a group's log may have grown. Returns the unsubscribe function.
 */

/**
 * Cordata has no push vendor, so its gateway is permanently unreachable and the open socket delivers everything.
 *
 * @type {PushGateway}
 */
export const unreachablePushGateway = {
  register: () => Promise.reject(new Error('No push gateway is configured')),
  onMessage: () => () => {}
}
