import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

test('acceptance check 9: day 31, done in January, is next due on the last of February', async () => {
  const now = '2027-01-10T09:00:00Z'
  server.setNow(now)
  const { owner } = await createOffice(server)
  const app = await browser.open({ as: owner, path: '/office/tasks', now })
  await app.tap('New task')
  await app.field('Title').fill('Payroll')
  await app.field('Day of the month').fill('31')
  await app.expectAccessible()
  await app.tap('Save')
  await app.see('Due 31 Jan 2027')
  await app.tap('Done: Payroll')
  await app.see('Due 28 Feb 2027')
  await app.tap('Done: Payroll')
  await app.see('Done already?')
  await app.tap('Cancel')
  expect((await owner.get('/tasks')).body.items[0].next_due).toBe('2027-02-28')
  await app.expectAccessible()

  await app.tap(/^Payroll/)
  await app.tap('Keep repeating')
  await app.tap('Save')
  await app.see(/^No tasks yet/)
  expect((await owner.get('/tasks?active=false')).body.items).toHaveLength(1)
})

test('an overdue task stays on the home screen until it is done', async () => {
  server.setNow('2027-01-10T09:00:00Z')
  const { owner } = await createOffice(server)
  await owner.post('/tasks', { title: 'Bordro', rule: 'monthly', day: 31 })
  const now = '2027-02-03T09:00:00Z'
  server.setNow(now)
  const app = await browser.open({
    as: owner,
    path: '/office',
    language: 'tr',
    now,
  })
  await app.see('Gecikti: 31 Oca 2027')
  await app.tap('Tamamla: Bordro')
  await app.seeNo('Geciken görevler')
  expect((await owner.get('/home')).body.tasks_due).toBe(0)
})
