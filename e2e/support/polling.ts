import { expect } from 'vitest'
import type { AppPage } from './app-page'

/** Waits for a notification's toast. Coming back to the app polls at once, which saves the 30 seconds. */
export async function awaitPoll(app: AppPage, headline: string): Promise<void> {
  await expect
    .poll(
      async () => {
        await app.page.evaluate(`for (const state of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true })
          document.dispatchEvent(new Event('visibilitychange'))
        }`)
        return app.role('status').allInnerTexts()
      },
      { interval: 500, timeout: 30_000 },
    )
    .toContainEqual(expect.stringContaining(headline))
}
