import { expect, test } from 'vitest'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { PASSWORD, accept, givePassword, newAddress } from '#/testing/accounts'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const path = '/office/staff'

async function officeOfTwo() {
  const office = await createOffice(server)
  const x = await office.addClient({ name: 'Kaya Gıda' })
  const y = await office.addClient({ name: 'Yıldız Tekstil' })
  return { office, owner: office.owner, x, y }
}

test('acceptance check 5: staff see only their client, and another is refused', async () => {
  const { owner, y } = await officeOfTwo()
  const app = await browser.open({ as: owner, path })
  await app.tap('Invite staff')
  await app.field('Name').fill('Elif Şahin')
  await app.field('E-mail').fill(newAddress())
  await app.tap('Create the invite')
  const code = await app.shownCode()
  await app.tap('Close')
  await app.tap(/^No clients/)
  await app.tap(/^Kaya Gıda/)
  await app.expectAccessible()
  await app.tap('Save')
  await app.button(/^1 client Choose/).waitFor()
  await app.expectAccessible()

  const elif = await browser.open({ path: `/invite?code=${code}` })
  await elif.field('Password').fill(PASSWORD)
  await elif.tap('Join')
  await elif.tap('Clients')
  await elif.see('Kaya Gıda')
  await elif.seeNo('Yıldız Tekstil')

  const [refusal] = await Promise.all([
    elif.page.waitForResponse(`${browser.origin}/clients/${y.id}`),
    elif.goto(`/office/clients/${y.id}`),
  ])
  expect(refusal.status()).toBe(403)
  await elif.see('You do not have access to this.')
  await elif.goto(path)
  await elif.expectAt('/office')
})

test('a leaver hands over to a colleague, and the owner reviews their invitee and reads the trail', async () => {
  const { office, owner, x } = await officeOfTwo()
  const leaver = await office.addStaff([x], 'Mehmet Demir')
  const heir = await office.addStaff([], 'Elif Şahin')
  const invite = leaver.post(`/clients/${x.id}/invite`, { email: newAddress() })
  await accept(server, await invite)

  const app = await browser.open({ as: owner, path, width: 1280 })
  await app.tap(/^1 client has no staff/)
  await app.tap(/^Yıldız Tekstil/)
  await app.field('Assign to').selectOption({ label: 'Elif Şahin' })
  await app.tap('Assign')
  await app.tap(/^Mehmet Demir/)
  await app.tap('Deactivate')
  await app
    .field('Their clients and tasks go to')
    .selectOption({ label: 'Elif Şahin' })
  await app.tap('Deactivate')
  await app.button('Reactivate').waitFor()
  await app.expectAccessible()
  expect((await leaver.get('/me')).status).toBe(401)
  expect((await heir.get('/clients')).body.items).toHaveLength(2)

  await app.tap(/^Logins to review/)
  await app.tap('Keep')
  await app.see('Nothing is left to review.')
  await app.tap('Close')

  await app.tap('What they did')
  await app.see('Invite added')
  await app.seeNo(/^Staff member changed/)
  await app.field('Person').selectOption({ label: 'Everyone' })
  await app.see('Kept after review')
  await app.expectAccessible()
})

test('the owner hands the office over, and goes on as staff', async () => {
  const { office, owner } = await officeOfTwo()
  await givePassword(server, owner)
  const heir = await office.addStaff()
  const app = await browser.open({
    as: owner,
    path: `${path}/${heir.id}`,
    width: 1280,
  })
  await app.tap('Make them the owner')
  await app.field('Your password').fill(PASSWORD)
  await app.tap('Hand over')
  await app.see('Mehmet Demir is now the owner.')
  await app.seeNo('Audit log')

  // The heir's device still holds the old role, and follows by itself.
  const next = await browser.open({ as: heir, width: 1280 })
  await next.see('Audit log')
})

test('clients are invited together, and those with no address get a sheet of links', async () => {
  const { office, owner, y } = await officeOfTwo()
  await office.addClient({ name: 'Ada Yapı', email: newAddress() })
  await office.addLogin(y)
  const app = await browser.open({ as: owner, path: '/office/clients/invite' })
  await app.see('Ada Yapı')
  await app.expectAccessible()
  await app.tap('Invite 2 clients')
  await app.see('Sent by e-mail: 1. For you to share: 1.')
  await app.expectAccessible()
  await app.tap('Done')
  await app.see('Leave without the links?')
  await app.tap('Cancel')

  const file = await app.download('Download the sheet')
  const [rows] = await readSheets(file.bytes)
  expect(JSON.stringify(rows)).toMatch(/Kaya Gıda.*\/app\/invite\?code=/)
  await app.tap('Done')
  await app.expectAt('/office')
})
