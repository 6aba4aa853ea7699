import { beforeEach, describe, expect, it } from 'vitest'
import { sampleQuestions } from '@portal/contract/assistant'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { createOffice } from '#/testing/builders'
import { formOf } from '#/testing/http-caller'
import { useServer } from '#/testing/use-server'

const server = await useServer()
beforeEach(() => server.setNow('2027-01-15T09:00:00Z'))

async function arrange() {
  const office = await createOffice(server)
  const kaya = await office.addClient({
    name: 'Kaya Gıda',
    track_from: '2026-01',
  })
  const isik = await office.addClient({
    name: 'IŞIK İNŞAAT',
    track_from: '2026-01',
  })
  const request = (client, fields) =>
    office.owner.post('/requests', {
      client_ids: [client.id],
      category: 'receipt',
      note: '',
      ...fields,
    })
  await request(kaya, {
    note: 'Akaryakıt',
    period: '2026-12',
    due_date: '2027-01-10',
  })
  await request(isik, { note: 'Şantiye', category: 'bank_slip' })
  return { ...office, kaya, isik, request, login: await office.addLogin(kaya) }
}

const ask = async (user, text, language = 'en') =>
  (await user.post('/assistant', { text }, { 'accept-language': language }))
    .body

async function file(owner, client, period, fields = {}) {
  const { body } = await owner.get(
    `/returns?type=vat&year=${period.slice(0, 4)}&client_id=${client.id}`,
  )
  const { id } = body.items[0].cells.find((cell) => cell.period === period)
  await owner.put(`/returns/${id}`, {
    status: 'filed',
    filed_at: '2027-01-05',
    ...fields,
  })
}

describe('missing documents', () => {
  it("lists a client's own open requests, whomever they name", async () => {
    const { login, owner, kaya, request } = await arrange()
    const [cancelled] = (await request(kaya, { note: 'Vazgeçildi' })).body.items
    await owner.patch(`/requests/${cancelled.id}`, { status: 'cancelled' })
    for (const text of [
      'which documents are missing?',
      "Işık İnşaat'ın eksik evrakı",
    ]) {
      expect(await ask(login, text)).toMatchObject({
        intent: 'missing_documents',
        answer:
          '1 request is still open:\n• Receipts · December 2026: Overdue since 10.01.2027 · Akaryakıt',
      })
    }
    expect((await ask(login, 'bu ay eksik var mi', 'tr')).answer).toMatch(
      /Ocak 2027 için eksik yok.*\n• Fişler · Aralık 2026/,
    )
  })

  it('covers all of an office user’s clients, or the one named', async () => {
    const { owner, addStaff, kaya } = await arrange()
    const notes = async (user, text) =>
      (await ask(user, text)).answer.match(/Akaryakıt|Şantiye/g)?.sort()
    expect(await notes(owner, 'eksik evraklar')).toEqual([
      'Akaryakıt',
      'Şantiye',
    ])
    expect(await notes(owner, 'isigin eksik evraki')).toEqual(['Şantiye'])
    expect(await notes(owner, `${kaya.tax_no} eksik`)).toEqual(['Akaryakıt'])
    expect(await notes(owner, 'aralık evrakları eksik mi')).toEqual([
      'Akaryakıt',
    ])
    expect(await notes(await addStaff([kaya]), 'eksik evraklar')).toEqual([
      'Akaryakıt',
    ])
  })

  it("answers alike for a colleague's client and for none", async () => {
    const { addStaff, kaya } = await arrange()
    const staff = await addStaff([kaya])
    for (const name of ['Işık İnşaat', 'Yok Böyle']) {
      const { answer } = await ask(staff, `What is missing for ${name}?`)
      expect(answer).toMatch(/^I found no “.+” among your clients\.$/)
    }
  })

  it('asks which client is meant', async () => {
    const { owner, addClient } = await arrange()
    await addClient({ name: 'Kaya Tekstil' })
    const { items } = await ask(owner, 'kaya eksik evrak')
    expect(items.map(({ title }) => title)).toEqual([
      'Kaya Gıda',
      'Kaya Tekstil',
    ])
    expect((await ask(owner, items[0].question)).answer).toContain('Akaryakıt')
  })
})

describe('return status', () => {
  it('finds the period as people say it', async () => {
    const { owner, login, kaya } = await arrange()
    await file(owner, kaya, '2026-03', { amount: '1234.50' })
    const lines = async (text) =>
      (await ask(login, text, 'tr')).items.map(
        (item) => `${item.title}: ${item.detail}`,
      )
    expect(await lines('mart kdv verildi mi')).toEqual([
      expect.stringMatching(
        /^KDV · Mart 2026: Verildi.*05\.01\.2027.*1\.234,50/,
      ),
    ])
    expect(await lines('geçen ay kdv')).toEqual([
      expect.stringMatching(
        /^KDV · Aralık 2026: Henüz verilmedi.*28\.01\.2027/,
      ),
    ])
    expect(await lines('bu ay ne kadar vergi ödeyeceğim')).toContainEqual(
      expect.stringMatching(/^KDV · Aralık 2026/),
    )
    expect(await lines('2026/11 beyannameleri')).toEqual([
      expect.stringMatching(/^KDV · Kasım 2026: Gecikti/),
      expect.stringMatching(/^Muhtasar · Kasım 2026: Gecikti/),
    ])
    expect(await lines('2026 1. dönem geçici')).toEqual([
      expect.stringContaining('Ocak–Mart 2026'),
    ])
    expect(await lines('2019 mart kdv')).toEqual([])
  })

  it("takes this year's month for a client who was not tracked last year", async () => {
    const { owner, addClient, addLogin } = await arrange()
    const recent = await addClient({ track_from: '2027-01' })
    await file(owner, recent, '2027-03')
    expect(
      (await ask(await addLogin(recent), 'was March VAT filed?')).answer,
    ).toContain('VAT · March 2027: Filed')
  })

  it('counts for the office, and names who is missing', async () => {
    const { owner, kaya, addStaff } = await arrange()
    await file(owner, kaya, '2026-12')
    const { answer } = await ask(owner, "Is last month's VAT filed?")
    expect(answer).toMatch(/1 of 2 filed[^]*IŞIK İNŞAAT/)
    const { answer: ofStaff } = await ask(
      await addStaff([kaya]),
      'geçen ay kdv',
    )
    expect(ofStaff).toContain('1 of 1 filed')
    expect(ofStaff).not.toContain('IŞIK')
  })
})

describe('the other questions', () => {
  it('gives the next appointments in Istanbul time', async () => {
    const { owner, login, isik, addLogin } = await arrange()
    const slot = await owner.post('/slots', {
      starts_at: '2027-01-20T11:00:00Z',
      minutes: 30,
    })
    await login.post('/appointments', { slot_id: slot.body.id, note: 'Kira' })
    expect((await ask(login, 'randevum ne zaman')).answer).toContain(
      '20.01.2027 14:00: Waiting for approval · Kira',
    )
    expect((await ask(await addLogin(isik), 'next appointment')).items).toEqual(
      [],
    )
    server.setNow('2027-01-20T12:00:00Z')
    expect((await ask(owner, 'randevular')).items).toEqual([])
  })

  it('links the tax certificate once there is one', async () => {
    const { owner, login, kaya } = await arrange()
    expect((await ask(login, 'vergi levhasi')).answer).toContain(
      'No tax certificate',
    )
    const form = formOf({ category: 'certificate', client_id: kaya.id }, [
      'levha.pdf',
      await paperPdf([['Levha']]),
    ])
    const { id } = (await owner.post('/documents', form)).body
    expect((await ask(login, 'vergi levhasi')).items).toMatchObject([
      { opens: 'document', id },
    ])
  })

  it('says when it does not understand, and understands what it suggests', async () => {
    const { owner, login } = await arrange()
    for (const [user, side] of [
      [owner, 'office'],
      [login, 'client'],
    ]) {
      for (const language of ['tr', 'en']) {
        const { intent, suggestions } = await ask(
          user,
          'hava nasıl\0?',
          language,
        )
        expect(intent).toBe('unknown')
        expect(suggestions).toEqual(
          sampleQuestions[side].map((each) => each[language]),
        )
        const answers = await Promise.all(
          suggestions.map((text) => ask(user, text)),
        )
        expect(answers.map((answer) => answer.intent)).toEqual([
          'missing_documents',
          'return_status',
          'upcoming_appointment',
          'certificate',
        ])
      }
    }
    expect((await login.post('/assistant', { text: ' \n' })).status).toBe(422)
  })
})

describe('history', () => {
  it("is each person's own, newest first", async () => {
    const { owner, login, kaya, addLogin } = await arrange()
    await ask(login, 'bir')
    await ask(login, 'iki')
    const first = (await login.get('/chat?limit=3')).body
    const rest = (await login.get(`/chat?cursor=${first.next_cursor}`)).body
    expect([...first.items, ...rest.items]).toMatchObject([
      { role: 'assistant' },
      { role: 'user', body: 'iki' },
      { role: 'assistant' },
      { role: 'user', body: 'bir' },
    ])
    for (const other of [owner, await addLogin(kaya)]) {
      expect((await other.get('/chat')).body.items).toEqual([])
    }
  })

  it('follows later changes of access', async () => {
    const { owner, addStaff, kaya, isik } = await arrange()
    const staff = await addStaff([kaya, isik])
    for (const text of ['eksik evraklar', 'ışık randevu', 'kaya eksik'])
      await ask(staff, text)
    const askedWith = async (...clients) => {
      await owner.put(`/staff/${staff.id}/clients`, {
        client_ids: clients.map(({ id }) => id),
      })
      const { items } = (await staff.get('/chat')).body
      return items.map(({ role, body }) => (role === 'user' ? body : 'answer'))
    }
    expect(await askedWith(kaya)).toEqual(['answer', 'kaya eksik'])
    expect(await askedWith(kaya, isik)).toHaveLength(6)
  })
})
