import { readFileSync } from 'node:fs'
import { brotliCompressSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

const built = (file) =>
  readFileSync(new URL(`../mobile/dist/${file}`, import.meta.url))
const firstScripts = [
  ...String(built('index.html')).matchAll(/<script src="\/app\/(.+?)"/g),
].map(([, file]) => file)
const isLaterScript = ({ pathname }) =>
  pathname.endsWith('.js') &&
  !firstScripts.includes(pathname.replace('/app/', ''))

test('the first load is at most 450 kB of compressed script', () => {
  const bytes = firstScripts.reduce(
    (sum, file) => sum + brotliCompressSync(built(file)).length,
    0,
  )
  expect(firstScripts).not.toEqual([])
  expect(bytes).toBeLessThanOrEqual(450_000)
})

test('sign-in and both homes need no other script', async () => {
  const office = await createOffice(server)
  const login = await office.addLogin(await office.addClient())
  for (const [as, control] of [
    [undefined, 'Sign in'],
    [office.owner, /New uploads/],
    [login, 'Send a document'],
  ]) {
    const app = await browser.open({ as })
    await app.page.route(isLaterScript, (route) => route.abort())
    await app.goto('/')
    await app.button(control).first().waitFor()
  }
})

test('a screen whose script could not be fetched offers Retry', async () => {
  const office = await createOffice(server)
  const app = await browser.open({ as: office.owner })
  await app.page.route(isLaterScript, (route) => route.abort())
  await app.goto('/office/more')
  await app.see(/^This screen could not be shown/)
  await app.page.unroute(isLaterScript)
  await app.tap('Retry')
  await app.role('heading', 'More').waitFor()
})
