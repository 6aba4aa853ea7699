import { describe, expect, test } from 'vitest'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const kaya = { name: 'Kaya Gıda', tax_no: '1234567890' }
const partner = (full_name, share_pct) => ({
  full_name,
  role: 'partner',
  share_pct,
})

describe('adding a client', () => {
  test('stores every field, tidied', async () => {
    const { id, owner } = await createOffice(server)
    const { status, body } = await owner.post('/clients', {
      name: '  Kaya   Gıda ',
      kind: 'company',
      tax_office: 'Kadıköy',
      tax_no: '123 456 7890',
      national_id: '',
      nace_code: '471101',
      book_type: 'business_account',
      phone: '0532 000 00 01',
      email: ' Kaya@Example.com',
      officers: [
        partner('Zeynep Kaya', '33,33'),
        { full_name: 'Ali Kaya', role: 'manager' },
      ],
      notes: 'Geç öder',
      track_from: '2026-11',
      office_id: crypto.randomUUID(),
    })
    expect(status).toBe(201)
    expect(body).toMatchObject({
      ...kaya,
      office_id: id,
      national_id: null,
      nace_code: '47.11.01',
      email: 'kaya@example.com',
      officers: [
        partner('Zeynep Kaya', 33.33),
        { role: 'manager', share_pct: null },
      ],
    })
    expect((await owner.get(`/clients/${body.id}`)).body).toEqual(body)
  })

  test("needs only a name and a number, and tracks from Istanbul's month", async () => {
    server.setNow('2027-01-31T21:30:00Z')
    const { owner } = await createOffice(server)
    expect((await owner.post('/clients', kaya)).body).toMatchObject({
      kind: 'company',
      book_type: 'balance_sheet',
      track_from: '2027-02',
    })
    const person = await owner.post('/clients', {
      name: 'Gül',
      national_id: '19090909018',
    })
    expect(person.body).toMatchObject({
      kind: 'person',
      book_type: 'business_account',
    })
  })

  test.each([
    [{ tax_no: '1234567891' }, 'tax_no', 'tax number invalid'],
    [{ tax_no: 1234567890 }, 'tax_no', 'invalid'],
    [{ tax_no: null }, 'tax_no', 'needs a tax number'],
    [{ kind: 'person', tax_no: null }, 'national_id', 'is needed'],
    [{ national_id: '01234567890' }, 'national_id', 'national ID invalid'],
    [
      { kind: 'company', national_id: '10000000146' },
      'national_id',
      'no national ID',
    ],
    [{ name: ' ' }, 'name', 'required'],
    [{ name: 'a\0' }, 'name', 'cannot be stored'],
    [{ nace_code: '47.11' }, 'nace_code', 'NACE code invalid'],
    [
      { officers: [partner('A', 60), partner('B', 40.01)] },
      'officers',
      'more than 100',
    ],
    [
      { officers: [partner('A', 'half')] },
      'officers.0.share_pct',
      'from 0 to 100',
    ],
  ])('refuses %o', async (fields, field, message) => {
    const { owner } = await createOffice(server)
    const { status, body } = await owner.post('/clients', {
      ...kaya,
      ...fields,
    })
    expect(status).toBe(422)
    expect(body.fields[field]).toContain(message)
    expect(body.message).toContain(message)
    expect((await owner.get('/clients/count')).body.count).toBe(0)
  })

  test('accepts shares that total 100 only in decimals', async () => {
    const { owner } = await createOffice(server)
    const officers = [0.2, 83.9, 15.9].map((share) => partner('A', share))
    expect((await owner.post('/clients', { ...kaya, officers })).status).toBe(
      201,
    )
  })

  test('assigns it to the staff member who adds it', async () => {
    const office = await createOffice(server)
    const [adder, colleague] = [
      await office.addStaff(),
      await office.addStaff(),
    ]
    const { body } = await adder.post('/clients', {
      ...kaya,
      notes: 'Yeni',
      officers: [partner('A', 100)],
    })
    expect((await adder.get(`/clients/${body.id}`)).body).toEqual(body)
    expect((await colleague.get(`/clients/${body.id}`)).status).toBe(403)
  })
})

describe('a number that is taken', () => {
  test('names its client only to someone who may see it', async () => {
    const office = await createOffice(server)
    await office.addClient({ ...kaya, archived: true })
    const own = await office.addClient()
    const staff = await office.addStaff([own])
    const twin = { ...kaya, name: 'Başka' }

    const toOwner = await office.owner.post('/clients', twin)
    expect(toOwner.status).toBe(409)
    expect(toOwner.body.fields.tax_no).toContain('Kaya Gıda (archived)')
    for (const reply of [
      await staff.post('/clients', twin),
      await staff.patch(`/clients/${own.id}`, twin),
    ]) {
      expect(reply.body.code).toBe('number_taken')
      expect(JSON.stringify(reply.body)).not.toContain('Kaya')
    }
  })

  test('is free in another office, and goes to one of two at once', async () => {
    await (await createOffice(server)).addClient(kaya)
    const { owner } = await createOffice(server)
    const replies = await Promise.all([
      owner.post('/clients', kaya),
      owner.post('/clients', kaya),
    ])
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409])
  })
})

test('tax offices come from the clients in reach, the most common first', async () => {
  const office = await createOffice(server)
  const konak = await office.addClient({ tax_office: 'Konak' })
  for (const seed of [1, 2])
    await office.addClient({ tax_office: 'Şişli', tax_no: makeTaxNo(seed) })
  await office.addClient()
  const staff = await office.addStaff([konak])
  expect((await office.owner.get('/clients/tax-offices')).body.names).toEqual([
    'Şişli',
    'Konak',
  ])
  expect((await staff.get('/clients/tax-offices')).body.names).toEqual([
    'Konak',
  ])
})
