type Parts = Array<string | false | null | undefined>

/** The parts that are there, on one line. */
export function dotted(...parts: Parts): string {
  return parts.filter(Boolean).join(' · ')
}

/** The parts that are there, each on its own line. */
export function stacked(...parts: Parts): string {
  return parts.filter(Boolean).join('\n')
}
