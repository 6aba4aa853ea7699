import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { contentOf } from '#/testing/separation/calls'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

test("the owner downloads all of the office's data from Settings", async () => {
  const office = await createOffice(server)
  const client = await office.addClient({ name: 'Işık Gıda' })
  await upload(office.owner, { client_id: client.id })
  const app = await browser.open({
    as: office.owner,
    path: '/office/settings',
    language: 'tr',
  })

  await app.tap(/^Ofisin tüm verilerini indir/)
  await app.see(/Şifreli değildir/)
  await app.screenshot('office-export')
  await app.expectAccessible()
  const file = await app.download('İndir')

  const content = await contentOf(file.bytes)
  expect(content).toContain(
    'Evraklar/Işık Gıda/Dönemsiz/Faturalar/fatura.pdf\n%PDF',
  )
  expect(content).toContain('Kayıtlar/clients.csv')
})
