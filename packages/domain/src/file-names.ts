const MAX_NAME_BYTES = 200
const encoder = new TextEncoder()

/** `['Şubat', '.pdf']`. Only a short ending that starts with a letter is an extension. */
export function splitExtension(name: string): [string, string] {
  const extension = /(?<=.)\.[a-z][a-z\d]{0,4}$/i.exec(name)?.[0] ?? ''
  return [name.slice(0, name.length - extension.length), extension]
}

function shorten(stem: string, maxBytes: number): string {
  let kept = ''
  let bytes = 0
  for (const letter of stem) {
    bytes += encoder.encode(letter).length
    if (bytes > maxBytes) break
    kept += letter
  }
  return kept
}

/** A sender's file name, composed, without folders or invisible characters, and short enough to save. */
export function cleanFileName(sent: string): string {
  const name = sent
    .replace(/[\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu, '')
    .normalize('NFC')
    .split(/[/\\]/)
    .at(-1)!
    .trim()
  if (/^\.*$/.test(name)) return 'dosya'
  const [stem, extension] = splitExtension(name)
  return shorten(stem, MAX_NAME_BYTES - extension.length).trimEnd() + extension
}

const extensions = {
  'image/jpeg': ['.jpg', '.jpeg', '.jpe', '.jfif'],
  'image/png': ['.png'],
  'application/pdf': ['.pdf'],
} as const

const PICTURE_OR_PDF = /^\.(jpe?g|jpe|jfif|png|pdf|hei[cf])$/i

/** Makes the extension tell the truth, so that the saved file opens in the right program. */
export function nameForType(
  name: string,
  type: keyof typeof extensions,
): string {
  const [stem, extension] = splitExtension(name)
  const fitting: ReadonlyArray<string> = extensions[type]
  if (fitting.includes(extension.toLowerCase())) return name
  return (PICTURE_OR_PDF.test(extension) ? stem : name) + extensions[type][0]
}

const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

/** A name that Windows, macOS and Linux all accept for a file or a folder. */
export function portableName(name: string, maxBytes = 255): string {
  const plain = name.replace(/[\p{Control}/\\:*?"<>|]/gu, '_').trimStart()
  const short = shorten(plain, maxBytes).replace(/[.\s]+$/, '')
  return short.replace(WINDOWS_DEVICE, '$1_') || '_'
}

/** Hands out each path once, as `x.pdf`, `x (2).pdf`. Case does not tell two apart. */
export function createUniqueNamer(): (path: string) => string {
  const uses = new Map<string, number>()
  const keyOf = (path: string): string => path.toUpperCase()
  return (path) => {
    const [stem, extension] = splitExtension(path)
    let count = uses.get(keyOf(path)) ?? 0
    let unique = path
    while (uses.has(keyOf(unique))) unique = `${stem} (${++count})${extension}`
    uses.set(keyOf(path), count)
    uses.set(keyOf(unique), 1)
    return unique
  }
}
