import { fileURLToPath } from 'node:url'
import { chromium } from 'playwright-core'
import { afterAll, afterEach, expect } from 'vitest'
import { serveWebApp } from '#/integrations/http/web-app'
import { AppPage, viewportOf } from './app-page'
import { findChromium } from './chromium'
import type { BrowserContextOptions } from 'playwright-core'
import type { Language } from '@portal/contract/phrase'
import type { SignedIn } from '@portal/contract/session'
import type { TestServer } from '#/testing/test-server'

interface OpenOptions {
  /** A builder's user, or the reply of a sign-in. Signed out without one. */
  as?: SignedIn
  /** Under `/app`. */
  path?: string
  language?: Language
  width?: number
  /** Stops the page's calendar at an instant. Timers still run. */
  now?: string
  /** For the rest, such as `{ serviceWorkers: 'allow' }`. */
  context?: BrowserContextOptions
}

interface Browser {
  origin: string
  /** A new device, in English and at a phone's size unless told otherwise. */
  open: (options?: OpenOptions) => Promise<AppPage>
}

const WAIT_MS = 30_000

/**
 * One browser for a test file, at its top level, on a test server or on the
 * origin of a running one. A test fails if a page throws or calls another host.
 */
export async function useBrowser(
  server: TestServer | string,
): Promise<Browser> {
  if (typeof server !== 'string')
    await serveWebApp(
      server.http,
      fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
    )
  const origin =
    typeof server === 'string'
      ? server
      : await server.http.listen({ port: 0, host: '127.0.0.1' })
  const browser = await chromium.launch({
    executablePath: findChromium(),
  })
  const faults: Array<string> = []

  afterEach(async ({ task }) => {
    for (const [index, context] of browser.contexts().entries()) {
      if (task.result?.state === 'fail') {
        const path = `e2e/screenshots/failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}.png`
        await context.pages()[0]?.screenshot({ path })
      }
      await context.close()
    }
    expect(faults.splice(0)).toEqual([])
  })
  afterAll(() => browser.close())

  async function open({
    as,
    path = '/',
    language = 'en',
    width = 390,
    now,
    context: settings,
  }: OpenOptions = {}): Promise<AppPage> {
    const session = as && { origin, token: as.token, profile: as.profile }
    const context = await browser.newContext({
      viewport: viewportOf(width),
      locale: language === 'tr' ? 'tr-TR' : 'en-GB',
      // Otherwise `page.route` would not see every call.
      serviceWorkers: 'block',
      storageState: {
        cookies: [],
        origins: session
          ? [
              {
                origin,
                localStorage: [
                  { name: 'session', value: JSON.stringify(session) },
                ],
              },
            ]
          : [],
      },
      ...settings,
    })
    context.setDefaultTimeout(WAIT_MS)
    context.on('weberror', (error) =>
      faults.push(`Page error: ${error.error().stack}`),
    )
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== origin,
      (route) => {
        faults.push(`Call to another host: ${route.request().url()}`)
        return route.abort()
      },
    )
    if (now) await context.clock.setFixedTime(now)

    const app = new AppPage(await context.newPage(), origin)
    await context.exposeFunction('countTap', () => (app.taps += 1))
    await context.addInitScript(
      "addEventListener('pointerdown', () => countTap(), true)",
    )
    await app.goto(path)
    return app
  }

  return { origin, open }
}
