/** A code point takes at most 4 bytes, which leaves 55 of a file name's 255 for the other parts. */
const MAX_TITLE_CODE_POINTS = 50

const APOSTROPHES = /['’]/g
const WORDS = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu

interface FileNameParts {
  /** The kind of document, such as "Kinpact record". At most 40 bytes. */
  prefix: string
  title: string
  extension: 'pdf' | 'json'
}

/** Keeps only words, in any script, so the name is valid on every file system and in a file URI. */
export function createFileName({ prefix, title, extension }: FileNameParts): string {
  const truncatedTitle = Array.from(title).slice(0, MAX_TITLE_CODE_POINTS).join('')
  const words = `${prefix} ${truncatedTitle}`.replace(APOSTROPHES, '').match(WORDS) ?? []
  return `${words.join('-')}.${extension}`
}
