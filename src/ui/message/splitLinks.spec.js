import fc from 'fast-check'

import { splitLinks } from './splitLinks'

const findUrls = (text) => splitLinks(text).flatMap((segment) => segment.url ?? [])

describe('splitLinks', () => {
  it.each([
    ['Forecast: https://meteo.example.org/cortina?day=2.', 'https://meteo.example.org/cortina?day=2'],
    ['The hut (www.rifugio.example.it) is open', 'https://www.rifugio.example.it'],
    ['Write to info@example.it, they answer', 'mailto:info@example.it']
  ])('finds the link in "%s" without the surrounding punctuation', (text, expectedUrl) => {
    expect(findUrls(text)).toEqual([expectedUrl])
  })

  it.each(['arrivo.ci vediamo su', 'We are at 46.50390, 12.04617', 'Leaving at 7.30'])(
    'finds no link in "%s"',
    (text) => {
      expect(findUrls(text)).toEqual([])
    }
  )

  it.each(['javascript:alert(1)', 'intent://scan#Intent;end', 'file:///data/secret', 'tel:899123'])(
    'does not link the scheme of "%s"',
    (text) => {
      expect(findUrls(text)).toEqual([])
    }
  )

  it('keeps every character of the text', () => {
    const fragment = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.emailAddress())
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 5 }), (fragments) => {
        const text = fragments.join(' ')
        const segmentTexts = splitLinks(text).map((segment) => segment.text)
        expect(segmentTexts.join('')).toBe(text)
      }),
      { seed: 1, numRuns: 100 }
    )
  })
})
