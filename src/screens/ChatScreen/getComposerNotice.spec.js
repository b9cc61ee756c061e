import { getComposerNotice } from './getComposerNotice'

const RADIO_ONLY = { hasInternet: false, hasRadio: true, hasRadioChannel: true }
const BOTH_ROUTES = { ...RADIO_ONLY, hasInternet: true }
const TRACKER_OUT_OF_RANGE = { ...RADIO_ONLY, hasRadio: false }
const NO_TRACKER = { hasInternet: false, hasRadio: false, hasRadioChannel: false }

// The JSON around the body takes 55 of the packet's 200 bytes.
const LONGEST_RADIO_TEXT = 'a'.repeat(145)

describe('getComposerNotice', () => {
  it('has nothing to say about white space', () => {
    expect(getComposerNotice(' \n', RADIO_ONLY)).toBeNull()
  })

  it('counts the bytes of the packet when only the radio is available', () => {
    expect(getComposerNotice(LONGEST_RADIO_TEXT, RADIO_ONLY)).toEqual({ kind: 'radio', count: 200, limit: 200 })
  })

  it('reports that one byte more waits for the internet', () => {
    expect(getComposerNotice(`${LONGEST_RADIO_TEXT}a`, RADIO_ONLY)).toMatchObject({ kind: 'awaitingInternet' })
  })

  it('counts bytes without promising the radio while the tracker is out of range', () => {
    expect(getComposerNotice('Hello', TRACKER_OUT_OF_RANGE)).toMatchObject({ kind: 'awaitingRoute' })
  })

  it('has nothing to say about a short text when both routes are available', () => {
    expect(getComposerNotice(LONGEST_RADIO_TEXT, BOTH_ROUTES)).toBeNull()
  })

  it('reports that a long text takes only the internet when both routes are available', () => {
    expect(getComposerNotice(`${LONGEST_RADIO_TEXT}a`, BOTH_ROUTES)).toMatchObject({ kind: 'internetOnly' })
  })

  it('does not mention the radio without a tracker', () => {
    expect(getComposerNotice('a'.repeat(500), NO_TRACKER)).toBeNull()
  })

  it('counts an emoji as one character near the limit', () => {
    expect(getComposerNotice('🥾'.repeat(2000), NO_TRACKER)).toEqual({ kind: 'nearLimit', count: 2000, limit: 2000 })
  })

  it('reports the character limit before the byte limit', () => {
    expect(getComposerNotice('a'.repeat(2001), RADIO_ONLY)).toEqual({ kind: 'overLimit', count: 2001, limit: 2000 })
  })
})
