import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'
import type { Locator, Route } from 'playwright-core'

const server = await useServer()
const browser = await useBrowser(server)

test('a list shows that its next page is coming, and asks again for one that failed', async () => {
  const office = await createOffice(server)
  for (let index = 0; index < 60; index++)
    await office.addClient({ name: `Firma ${100 + index}` })
  const app = await browser.open({ as: office.owner, path: '/office/clients' })
  const scrollTo = (target: Locator) =>
    expect
      .poll(
        async () => {
          await app.page.mouse.wheel(0, 3000)
          return target.count()
        },
        { timeout: 60_000 },
      )
      .toBe(1)
  const isNextPage = (url: URL) => url.searchParams.has('cursor')
  const held = new Promise<Route>(
    (resolve) => void app.page.route(isNextPage, resolve),
  )
  const spinner = app.page.getByRole('progressbar', { includeHidden: true })

  await app.text('Firma 100').hover()
  await scrollTo(spinner)
  const call = await held
  await call.fulfill({
    status: 400,
    json: { code: 'invalid', message: 'Not now.' },
  })
  const retry = app.page.getByTestId('failed').getByRole('button')
  await retry.waitFor()
  expect(await spinner.count()).toBe(0)

  await app.page.unrouteAll()
  await retry.click()
  await scrollTo(app.text('Firma 159'))
  expect(await spinner.or(retry).count()).toBe(0)
})
