import { colors } from './tokens'

/** What a colour means. */
export type Tone = 'brand' | 'good' | 'waiting' | 'bad' | 'quiet'
export type InkTone = Tone | 'ink' | 'inverse'

// Spelled out, because Tailwind finds classes by reading the source.
export const tintClass: Record<Tone, string> = {
  brand: 'bg-brand-tint border-brand-edge',
  good: 'bg-good-tint border-good-edge',
  waiting: 'bg-waiting-tint border-waiting-edge',
  bad: 'bg-bad-tint border-bad-edge',
  quiet: 'bg-quiet-tint border-quiet-edge',
}

export const fillClass: Record<Tone, string> = {
  brand: 'bg-brand',
  good: 'bg-good',
  waiting: 'bg-waiting',
  bad: 'bg-bad',
  quiet: 'bg-quiet',
}

export const inkClass: Record<InkTone, string> = {
  ink: 'text-ink',
  inverse: 'text-paper',
  brand: 'text-brand-ink',
  good: 'text-good-ink',
  waiting: 'text-waiting-ink',
  bad: 'text-bad-ink',
  quiet: 'text-quiet-ink',
}

/** The colour of an icon or a spinner. */
export function glyphColor(tone: InkTone): string {
  if (tone === 'inverse') return colors.paper
  return colors[tone === 'ink' ? 'icon' : tone].DEFAULT
}
