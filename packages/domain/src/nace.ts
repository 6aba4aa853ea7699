/** Dots the six bare digits that the tax authority writes. Other text is left as it is. */
export function dotNaceCode(text: string): string {
  return text.replace(/^(\d\d)(\d\d)(\d\d)$/, '$1.$2.$3')
}

/** Only the format: the official list of codes changes too often to check against. */
export function isNaceCode(text: string): boolean {
  return /^\d\d\.\d\d\.\d\d$/.test(text)
}
