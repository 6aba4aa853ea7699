import { existsSync } from 'node:fs'
import { ensureChromium } from './chromium'

export function setup(): void {
  if (!existsSync(new URL('../../mobile/dist/index.html', import.meta.url))) {
    throw new Error(
      'The browser app is not built. Run: npm run export:web -w mobile',
    )
  }
  ensureChromium()
}
