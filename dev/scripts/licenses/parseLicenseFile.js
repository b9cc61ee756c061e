// The first words of the licences that carry the holder's copyright notice above their terms.
const START_OF_TERMS = /Permission is hereby granted|Permission to use, copy|Redistribution and use|This Font Software/
const NOTICE = /^\s*Copyright[\s\S]*/m
// Instructions for authors, which follow the terms of the Apache licence.
const APACHE_APPENDIX = /APPENDIX: How to apply the Apache License[\s\S]*/

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim()

/** Removes the hard line breaks inside paragraphs, so that the text wraps to a phone's width. */
function unwrapParagraphs(text) {
  const paragraphs = text.split(/\n\s*\n|\n(?=\s*[*-] )|^\s*[-=]{4,}\s*$/m)
  return paragraphs.map(collapseWhitespace).filter(Boolean).join('\n\n')
}

/** Splits a licence file into its copyright `notice`, which can be empty, and its `terms`. */
export function parseLicenseFile(content) {
  const termsIndex = Math.max(0, content.search(START_OF_TERMS))
  const notice = content.slice(0, termsIndex).match(NOTICE)?.[0] ?? ''
  return {
    notice: notice
      .split('\n')
      .map(collapseWhitespace)
      .filter((line) => /\w/.test(line))
      .join('\n'),
    terms: unwrapParagraphs(content.slice(termsIndex).replace(APACHE_APPENDIX, ''))
  }
}
