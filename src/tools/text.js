import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

/** Counts characters as a reader does: an accented letter, a flag or a composed emoji is one. */
export const countCharacters = (text) => countGraphemes(text)

/** The first character of up to `maxCount` words of `name`, in upper case. */
export function getInitials(name, maxCount = 2) {
  const words = name.split(/\s+/).filter(Boolean).slice(0, maxCount)
  return words.map((word) => splitGraphemes(word).next().value.toUpperCase()).join('')
}
