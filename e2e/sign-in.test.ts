import { expect, test } from 'vitest'
import { readBarcodes } from 'zxing-wasm/reader'
// Hands the reader its binary.
import '#/features/invoices/scan/qr'
import {
  PASSWORD,
  accept,
  newAddress,
  registerOffice,
} from '#/testing/accounts'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

async function askForCode(app, email) {
  await server.takeMail()
  await app.field('E-mail').fill(email)
  await app.tap('Send the code')
  await app.see(/a code is on its way/)
  const [mail] = await server.takeMail()
  await app.field('Code').fill(/\d{6}/.exec(mail.text)[0])
}

test('an owner registers, signs out, slips on the password and signs in', async () => {
  const email = newAddress()
  const app = await browser.open()
  await app.see('Register an office')
  await app.expectAccessible()
  await app.tap('Register an office')
  await app.field('Office name').fill('Işık Müşavirlik')
  await app.field('E-mail').fill(email)
  await app.field('Password').fill('short')
  await app.tap('Create the office')
  await app.see('at least 8 characters are needed')
  await app.expectAccessible()
  await app.field('Password').fill(PASSWORD)
  await app.tap('Create the office')
  await app.expectAt('/office')

  await app.goto('/office/settings')
  await app.tap('Sign out')
  await app.signIn(email, 'not the password')
  await app.see('The e-mail address or the password is wrong.')
  await app.signIn(email, PASSWORD)
  await expect.poll(() => app.path()).toMatch(/^\/office/)
})

test('a mailed code signs in, and another replaces a forgotten password', async () => {
  const { email } = await registerOffice(server)
  const first = await browser.open()
  await first.tap('Sign in with an e-mailed code')
  await askForCode(first, email)
  await first.tap('Sign in')
  await first.expectAt('/office')

  const second = await browser.open()
  await second.field('E-mail').fill(email)
  await second.tap('Forgot your password?')
  await second.see('Confirm that it is you with an e-mailed code.')
  expect(await second.field('E-mail').inputValue()).toBe(email)
  await askForCode(second, email)
  await second.field('New password').fill('a new password')
  await second.expectAccessible()
  await second.tap('Save and sign in')
  await second.expectAt('/office')

  // The reset ended the first sign-in, and a 401 leads back to the door.
  await first.goto('/office/clients')
  await first.expectAt('/sign-in')
})

test("a client is invited, joins by the link, and later resets with the owner's code", async () => {
  const office = await createOffice(server)
  const client = await office.addClient({ name: 'Kaya Gıda' })
  const path = `/office/clients/${client.id}`
  const owner = await browser.open({ as: office.owner, path })
  await owner.tap('Invite')
  await owner.tap('Create the invite')
  const code = await owner.shownCode()
  const link = `${browser.origin}/app/invite?code=${code}`
  expect(await readBarcodes(await owner.page.screenshot())).toMatchObject([
    { text: link },
  ])
  await owner.expectAccessible()

  const guest = await browser.open({ path: '/invite?code=WRONG' })
  await guest.see(/^This invite is wrong, used or expired/)
  await guest.field('Invite code').fill(link)
  await guest.tap('Continue')
  await guest.see('Kaya Gıda')
  await guest.field('E-mail').fill(newAddress())
  await guest.field('Your name').fill('Zeynep Kaya')
  await guest.field('Password').fill(PASSWORD)
  await guest.expectAccessible()
  await guest.tap('Join')
  await guest.expectAt('/client')

  // People look for the app where they first found it.
  await guest.goto(`/invite?code=${code}`)
  await guest.see('Already joined?')
  await guest.tap('Back to the app')
  await guest.expectAt('/client')

  await owner.goto(path)
  await owner.see(/invited by Ayşe Yılmaz/)
  await owner.tap('Reset code for Zeynep Kaya')
  const reset = await owner.shownCode()
  const forgetful = await browser.open({ path: `/reset?code=${reset}` })
  await forgetful.field('New password').fill('a new password')
  await forgetful.tap('Save and sign in')
  await forgetful.expectAt('/client')

  await owner.tap('Close')
  await owner.tap('Remove Zeynep Kaya')
  await owner.tap('Remove')
  await owner.see('Nobody can sign in for this client yet.')
})

test('a login adds a company and switches, and the device keeps nothing of the other', async () => {
  const office = await createOffice(server)
  const email = newAddress()
  const invites = []
  for (const name of ['Ada Yapı', 'Bora Tekstil']) {
    const { id } = await office.addClient({ name })
    const request = { category: 'invoice', note: `Note for ${name}` }
    await office.owner.post('/requests', { client_ids: [id], ...request })
    invites.push(await office.owner.post(`/clients/${id}/invite`, { email }))
  }
  const app = await browser.open({ as: await accept(server, invites[0]) })
  await app.see(/Note for Ada Yapı/)

  await app.goto(`/invite?code=${invites[1].body.code}`)
  await app.see('Your current password adds this company to your login.')
  await app.field('Password').fill(PASSWORD)
  await app.tap('Join')
  await app.see(/Note for Bora Tekstil/)
  await app.seeNo(/Note for Ada Yapı/)

  await app.tap('Switch company')
  await app.button(/^Ada Yapı/).waitFor()
  await app.expectAccessible()
  // From here on only the cache could show a request.
  await app.page.route(/\/requests\?/, (route) => route.abort())
  await app.tap(/^Ada Yapı/)
  await app.see(/could not be reached/)
  await app.page.reload()
  await app.see(/could not be reached/)
  expect(await app.page.content()).not.toContain('Note for')

  await app.page.unrouteAll()
  await app.page.reload()
  await app.see(/Note for Ada Yapı/)
})

test('a reminder’s link opens the company that it is about', async () => {
  const { owner, addClient } = await createOffice(server)
  const email = newAddress()
  const links = []
  let login
  for (const name of ['Ada Yapı', 'Bora Tekstil']) {
    const { id } = await addClient({ name })
    const request = { category: 'invoice', note: `Note for ${name}` }
    await owner.post('/requests', { client_ids: [id], ...request })
    login = await accept(
      server,
      await owner.post(`/clients/${id}/invite`, { email }),
    )
    const { text } = (await owner.get(`/clients/${id}/reminder-message`)).body
    links.push(/\/app(\/client\S+)/.exec(text.en)[1])
  }
  const app = await browser.open({ as: login, path: links[1] })
  await app.see(/Note for Bora Tekstil/)
  await app.tap('Switch company')
  await app.tap(/^Ada Yapı/)
  await app.see(/Note for Ada Yapı/)

  await app.goto(links[1])
  await app.see(/Note for Bora Tekstil/)
  await app.seeNo(/Note for Ada Yapı/)
  await app.tap('Switch company')
  await app.tap(/^Ada Yapı/)
  await app.see(/Note for Ada Yapı/)

  await app.goto(`/client?company=${(await addClient()).id}`)
  await app.see(/Note for Ada Yapı/)
})

test('the next user of a device sees nothing of the last, even with no answer from the server', async () => {
  const [first, second] = [
    await registerOffice(server),
    await registerOffice(server),
  ]
  await first.post('/clients', { name: 'Gizli Holding', tax_no: '1234567890' })
  const app = await browser.open({
    as: first,
    path: '/office/clients',
    width: 1280,
  })
  await app.see('Gizli Holding')
  await app.tap('Settings')
  await app.tap('Sign out')
  await expect.poll(async () => (await first.get('/me')).status).toBe(401)

  await app.page.route(/\/clients(\?|$)/, (route) => route.abort())
  await app.signIn(second.email, PASSWORD)
  await app.tap('Clients')
  await app.see(/could not be reached/)
  expect(await app.page.content()).not.toContain('Gizli Holding')
})

test('settings change the name, the password and the language, and end another sign-in', async () => {
  const owner = await registerOffice(server)
  const app = await browser.open({ as: owner, path: '/office/settings' })
  await app.tap(/^Ayşe Yılmaz/)
  await app.field('Your name').fill('Ayşe Işık')
  await app.tap('Save')
  await app.see('Ayşe Işık')
  await app.expectAccessible()

  await app.tap('Change password')
  await app.field('Current password').fill('wrong')
  await app.field('New password').fill('a new password')
  await app.tap('Save')
  await app.see('This is not your current password.')
  await app.field('Current password').fill(PASSWORD)
  await app.tap('Save')
  await app.see('Your password was changed.')

  const { email } = owner
  await server.nobody.post('/auth/login', { email, password: 'a new password' })
  await app.tap(/^Your sign-ins/)
  await app.see('This device')
  await app.expectAccessible()
  await app.tap(/^End the sign-in/)
  await app.seeNo('Sign out everywhere else')
  expect((await owner.get('/me/sign-ins')).body.items).toHaveLength(1)

  await app.tap('Close')
  await Promise.all([app.page.waitForResponse(/\/me$/), app.tap('Türkçe')])
  await app.see('Ayarlar')
  await server.takeMail()
  await server.nobody.post('/auth/code/request', { email })
  expect(await server.takeMail()).toMatchObject([{ subject: 'Giriş kodunuz' }])
})
