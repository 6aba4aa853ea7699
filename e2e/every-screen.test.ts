import { readdirSync } from 'node:fs'
import { afterEach, expect, test } from 'vitest'
import { accept, newAddress } from '#/testing/accounts'
import { useDemoOffice } from './support/demo-office'
import { UPRIGHT, withLargeTextAndInsets } from './support/hidden-content'
import { SHEETS } from './support/sheets'

const { server, browser, owner, staff, client } = await useDemoOffice()

// Taken from the route files, so that a new screen joins by itself.
const screens = readdirSync(new URL('../mobile/app', import.meta.url), {
  recursive: true,
})
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+|^index/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''))

const STAFF_SCREENS = [
  '/office',
  '/office/more',
  '/office/board',
  '/office/clients/[id]',
  '/office/requests/standing',
  '/office/requests/standing/new',
  '/office/returns/extensions',
  '/office/tasks/new',
  '/office/settings',
]

const firstId = async (user, list) => (await user.get(list)).body.items[0].id
const { body: drafted } = await owner.post('/assistant', {
  text: 'A-101;05.01.2027;Örnek Ticaret;100,00;20;20,00;125,00',
})
const ids = {
  clients: client.profile.client_id,
  inbox: client.profile.client_id,
  staff: staff.profile.id,
  assistant: drafted.id,
  documents: await firstId(client, '/documents?category=invoice'),
  requests: await firstId(client, '/requests?category=receipt'),
  batches: await firstId(owner, '/request-batches'),
  standing: await firstId(owner, '/standing-requests'),
  tasks: await firstId(owner, '/tasks'),
}

// A login waits for review once whoever invited it has lost the client.
const { body: assigned } = await staff.get('/clients')
const client_ids = assigned.items.map(({ id }) => id)
const lost = client_ids.find((id) => id !== ids.clients)
await accept(
  server,
  await staff.post(`/clients/${lost}/invite`, { email: newAddress() }),
)
for (const kept of [client_ids.filter((id) => id !== lost), client_ids])
  await owner.put(`/staff/${ids.staff}/clients`, { client_ids: kept })

// A chosen slip stays on the server, and would hide the drop zone from the next test.
afterEach(async () => {
  for (const { id } of (await owner.get('/returns/import')).body.items)
    await owner.post('/returns/import/discard', { ids: [id] })
})

function findSmallTargets() {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  return [
    ...document.querySelectorAll(roles.map((role) => `[role=${role}]`).join()),
  ]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect()
      return width > 0 && Math.round(Math.min(width, height)) < 44
    })
    .map((control) => control.ariaLabel ?? control.textContent)
}

const sides = [
  { side: 'office', as: owner },
  { side: 'client', as: client },
  { side: 'signed-out', as: undefined },
]
const devices = [
  { width: 360, language: 'tr' },
  { width: 360, language: 'en' },
  { width: 1280, language: 'en' },
]
const sideOf = (screen) =>
  /^\/(office|client)\b/.exec(screen)?.[1] ?? 'signed-out'

async function visit(app, screen) {
  await app.goto(
    screen.replace(/(\w+)\/\[\w+\]/, (_, list) => `${list}/${ids[list]}`),
  )
  await app.role('heading').first().waitFor()
}

/** Calls `check` with each sheet of the screen open in turn. The app must be in Turkish. */
async function withEachSheet(app, screen, check) {
  const sheets = app.page.locator('[aria-modal="true"]')
  for (const [index, way] of (SHEETS[screen] ?? []).entries()) {
    for (const step of [way].flat()) {
      if (step.files) {
        await app.chooseFiles(step.chooser, step.files)
        await app.page
          .getByRole('button', { name: step.files.at(-1).name })
          .waitFor()
      } else await app.control(step).first().click()
    }
    await sheets.locator('[aria-busy="true"]').waitFor({ state: 'detached' })
    await sheets.getByRole('heading').first().waitFor()
    await check(`${screen} sheet ${index + 1}`)
    await expect
      .poll(async () => {
        await app.page.keyboard.press('Escape')
        return sheets.count()
      })
      .toBe(0)
  }
}

async function expectSound(app, place, picture = 'every') {
  const { width } = app.page.viewportSize()
  await app.screenshot(picture + place.replace(/\W+/g, '-'))
  await app
    .expectAccessible()
    .catch((error) => expect.soft(error.actual, place).toEqual([]))
  expect.soft(await app.page.getByTestId('failed').count(), place).toBe(0)
  expect
    .soft(await app.page.evaluate('document.body.scrollWidth'), place)
    .toBe(width)
  if (width === 360)
    expect.soft(await app.page.evaluate(findSmallTargets), place).toEqual([])
}

test('sheets are listed only for screens that exist', () => {
  expect(screens).toEqual(expect.arrayContaining(Object.keys(SHEETS)))
})

test.each(
  sides.flatMap((side) => devices.map((device) => ({ ...side, ...device }))),
)(
  'every $side screen loads, fits and is accessible at $width in $language',
  async ({ side, ...device }) => {
    const app = await browser.open(device)
    for (const screen of screens.filter((each) => sideOf(each) === side)) {
      await visit(app, screen)
      await expectSound(app, screen)
      if (device.language === 'tr')
        await withEachSheet(app, screen, (sheet) => expectSound(app, sheet))
    }
  },
  900_000,
)

test.each([
  { width: 360, language: 'tr' },
  { width: 1280, language: 'en' },
])(
  'the screens that differ for staff load, fit and are accessible at $width in $language',
  async (device) => {
    const app = await browser.open({ as: staff, ...device })
    for (const screen of STAFF_SCREENS) {
      await visit(app, screen)
      await expectSound(app, screen, 'staff')
    }
  },
)

test.each(sides)(
  'no $side screen or sheet loses text at twice its size, within the safe areas',
  async ({ side, as }) => {
    const app = await browser.open({ as, width: 360, language: 'tr' })
    const hiddenText = await withLargeTextAndInsets(app, UPRIGHT)
    async function expectReadable(place) {
      await app.screenshot(`large${place.replace(/\W+/g, '-')}`)
      expect.soft(await hiddenText(), place).toEqual([])
    }
    for (const screen of screens.filter((each) => sideOf(each) === side)) {
      await visit(app, screen)
      await expectReadable(screen)
      await withEachSheet(app, screen, expectReadable)
    }
  },
  900_000,
)
