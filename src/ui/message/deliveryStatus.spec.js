import { createI18n } from '../../i18n'
import { getDeliveryStatus, getRadioObstacle } from './deliveryStatus'

const { t } = createI18n('en')

describe('getDeliveryStatus', () => {
  it.each([
    { reachedCount: 0, totalCount: 0, icon: 'send-outline', text: 'sent' },
    { reachedCount: 0, totalCount: 3, icon: 'send-outline', text: 'reached 0/3' },
    { reachedCount: 2, totalCount: 3, icon: 'check', text: 'reached 2/3' },
    { reachedCount: 3, totalCount: 3, icon: 'check-all', text: 'reached 3/3' }
  ])('shows $icon and "$text" for $reachedCount receipts of $totalCount', ({ icon, text, ...reach }) => {
    expect(getDeliveryStatus(t, { state: 'sent' }, reach)).toMatchObject({ icon, text })
  })
})

describe('getRadioObstacle', () => {
  const conditions = { reach: { reachedCount: 1, totalCount: 2 }, hasRadioChannel: true, radioWaitReason: 'dutyCycle' }

  it('gives the wait reason of the radio for a queued message', () => {
    expect(getRadioObstacle({ state: 'queued' }, conditions)).toBe('dutyCycle')
  })

  it('ignores the wait reason once the message is sent', () => {
    expect(getRadioObstacle({ state: 'sent' }, conditions)).toBeNull()
  })

  it('reports that a queued text over the byte limit waits for the internet', () => {
    expect(getRadioObstacle({ state: 'queued', isTooLongForRadio: true }, conditions)).toBe('awaitingInternet')
  })

  it('reports that a sent text over the byte limit took the internet only', () => {
    expect(getRadioObstacle({ state: 'sent', isTooLongForRadio: true }, conditions)).toBe('internetOnly')
  })

  it('ignores the byte limit once every member has the text', () => {
    const reach = { reachedCount: 2, totalCount: 2 }
    expect(getRadioObstacle({ state: 'sent', isTooLongForRadio: true }, { ...conditions, reach })).toBeNull()
  })

  it('ignores the radio on a phone whose tracker does not carry the group', () => {
    const message = { state: 'queued', isTooLongForRadio: true }
    expect(getRadioObstacle(message, { ...conditions, hasRadioChannel: false })).toBeNull()
  })
})
