import { REM } from './tokens'

// Read once, because reading it makes the browser work out every style.
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / REM

export function textScale(): number {
  return scale
}
