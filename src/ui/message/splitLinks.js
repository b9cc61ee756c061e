import { LinkifyIt } from 'linkify-it'

// Without a scheme, only these domains are links. The library's default accepts every country
// code, which turns a missing space ("arrivo.ci vediamo") into a link.
const SCHEMELESS_DOMAINS = ['com', 'org', 'net', 'info', 'eu', 'it', 'de', 'fr', 'es', 'at', 'ch']

const linkFinder = new LinkifyIt({ fuzzyLink: true, tlds: SCHEMELESS_DOMAINS }).add('ftp:', null).add('//', null)

/**
 * Splits `text` into consecutive segments. A segment with a `url` is a web or mail link.
 *
 * @returns {{ text: string, url?: string }[]}
 */
export function splitLinks(text) {
  const segments = []
  let offset = 0
  for (const match of linkFinder.match(text) ?? []) {
    segments.push({ text: text.slice(offset, match.index) })
    segments.push({ text: match.raw, url: match.schema ? match.url : `https://${match.raw}` })
    offset = match.lastIndex
  }
  segments.push({ text: text.slice(offset) })
  return segments.filter((segment) => segment.text !== '')
}
