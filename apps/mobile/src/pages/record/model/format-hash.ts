/** Separates groups of 8 digits with spaces, so that a hash wraps and can be read aloud. */
export function formatHash(hash: string): string {
  return hash.replace(/.{8}(?=.)/g, '$& ')
}
