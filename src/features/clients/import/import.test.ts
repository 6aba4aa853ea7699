import { existsSync, readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import writeExcelFile from 'write-excel-file/node'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { createOffice } from '#/testing/builders'
import { registerOf, sendList } from '#/testing/client-lists'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const SAMPLES = '../shared/samples/register'
const [A, B, C] = [1, 2, 3].map(makeTaxNo)
const TCKN = '10000000146'

describe.skipIf(!existsSync(SAMPLES))('the sample lists', () => {
  test.each(['luca-style.xlsx', 'turkish-excel.csv'])('%s', async (name) => {
    const expected = JSON.parse(
      readFileSync(`${SAMPLES}/expected.json`, 'utf8'),
    )[name]
    const { owner } = await createOffice(server)
    const { body } = await sendList(owner, readFileSync(`${SAMPLES}/${name}`))
    expect(
      Object.fromEntries(body.errors.map(({ row, message }) => [row, message])),
    ).toEqual(expected.errors)
    const clients = await registerOf(owner)
    expect(clients).toHaveLength(expected.clients.length)
    for (const client of expected.clients) {
      expect(clients).toContainEqual(
        expect.objectContaining({ tax_no: null, national_id: null, ...client }),
      )
    }
  })
})

describe('importing', () => {
  const list = [
    'Müşteri listesi',
    '',
    'Ünvan;Vergi No',
    `Ada;${A}`,
    `Gül;${TCKN}`,
    'Bozuk;1234567891',
    'Numarasız;',
    `Ada şube;${A}`,
    `;${B}`,
  ]

  test('a preview says what would happen and saves nothing', async () => {
    const { owner } = await createOffice(server)
    const { body } = await sendList(owner, list, { dry_run: 'true' })
    expect(body).toMatchObject({ created: 2, updated: 0 })
    expect(body.rows).toMatchObject([
      {
        row: 4,
        status: 'new',
        kind: 'company',
        book_type: 'balance_sheet',
        defaulted: true,
      },
      { row: 5, status: 'new', kind: 'person', book_type: 'business_account' },
      {
        row: 6,
        status: 'faulty',
        name: 'Bozuk',
        number: '1234567891',
        message: 'tax number invalid',
      },
      { row: 7, message: 'no number' },
      { row: 8, message: 'same number as row 4' },
      { row: 9, message: 'no name' },
    ])
    expect(await registerOf(owner)).toEqual([])
  })

  test('defaults fill new clients, and a second run changes nothing', async () => {
    const { owner } = await createOffice(server)
    await sendList(owner, list, {
      person_book_type: 'simplified',
      track_from: '2026-06',
    })
    const clients = await registerOf(owner)
    expect(clients).toMatchObject([
      { name: 'Ada', book_type: 'balance_sheet', track_from: '2026-06' },
      { name: 'Gül', book_type: 'simplified' },
    ])
    const again = await sendList(owner, list, {
      company_book_type: 'none',
      track_from: '2025-01',
    })
    expect(again.body).toMatchObject({ created: 0, updated: 0, unchanged: 2 })
    expect(await registerOf(owner)).toEqual(clients)
  })

  test('the same list twice at once adds its clients once', async () => {
    const { owner } = await createOffice(server)
    const replies = await Promise.all([
      sendList(owner, list),
      sendList(owner, list),
    ])
    expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 2])
  })

  test('a filled cell updates and a blank one erases nothing', async () => {
    const { owner } = await createOffice(server)
    await sendList(owner, [
      'Ünvan;VKN;Telefon;E-posta;Ortaklar;Yöneticiler;Not',
      `Ada;${A};0212 000 00 00;a@example.com;Can %100;Ece;Eski`,
    ])
    const { body } = await sendList(owner, [
      'VKN;Telefon;E-posta;Ortaklar',
      `${A};;b@example.com;Efe %50`,
    ])
    expect(body.rows[0].changes).toEqual([
      { field: 'email', from: 'a@example.com', to: 'b@example.com' },
      { field: 'partners', from: 'Can %100', to: 'Efe %50' },
    ])
    expect(await registerOf(owner)).toMatchObject([
      {
        name: 'Ada',
        phone: '0212 000 00 00',
        email: 'b@example.com',
        notes: 'Eski',
        version: 2,
        officers: [{ full_name: 'Efe' }, { full_name: 'Ece' }],
      },
    ])
  })

  test("a manager's national ID in a company's row is left out", async () => {
    const { owner } = await createOffice(server)
    await sendList(owner, [
      'Ünvan;Türü;VKN;TCKN',
      `Ada Ltd.;Şirket;${A};${TCKN}`,
      `Efe A.Ş.;Şirket;${B};11111111111`,
      `Gül;Şahıs;;${TCKN}`,
    ])
    expect(await registerOf(owner)).toMatchObject([
      { tax_no: A, national_id: null },
      { tax_no: B, national_id: null },
      { name: 'Gül', national_id: TCKN },
    ])
    const again = await sendList(owner, ['VKN;TCKN', `${A};${TCKN}`])
    expect(again.body).toMatchObject({ unchanged: 1, errors: [] })
  })

  test('a bare dry_run saves nothing', async () => {
    const { owner } = await createOffice(server)
    const { body } = await sendList(owner, list, { dry_run: '' })
    expect([body.created, await registerOf(owner)]).toEqual([2, []])
  })

  test('a row never replaces a number or joins two clients', async () => {
    const office = await createOffice(server)
    await office.addClient({
      name: 'Gül',
      kind: 'person',
      tax_no: A,
      national_id: TCKN,
    })
    await office.addClient({ name: 'Can', kind: 'person', tax_no: B })
    const { body } = await sendList(office.owner, [
      'Ad;VKN;TCKN',
      `X;${C};${TCKN}`,
      `Y;${B};${TCKN}`,
      `Gül;${A};`,
      `Z;;${TCKN}`,
    ])
    expect(body.errors).toEqual([
      {
        row: 2,
        message:
          'one of its numbers belongs to Gül, whose other number differs',
      },
      { row: 3, message: 'this number is already registered to Gül' },
      { row: 5, message: 'same number as row 4' },
    ])
  })

  test("staff get their new clients, and learn nothing of a colleague's", async () => {
    const office = await createOffice(server)
    const hidden = await office.addClient({
      name: 'Gizli',
      tax_no: A,
      phone: '0212 999 99 99',
    })
    const staff = await office.addStaff()
    const { body } = await sendList(staff, [
      'Ünvan;VKN;Ortaklar',
      `Deneme;${A};`,
      `Yeni;${B};Can`,
    ])
    expect(body.errors).toEqual([
      { row: 2, message: 'this number is already registered in the office' },
    ])
    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`Gizli|999 99|${hidden.id}`),
    )
    expect(await registerOf(staff)).toMatchObject([
      { name: 'Yeni', officers: [{ full_name: 'Can' }] },
    ])
    expect((await office.owner.get(`/clients/${hidden.id}`)).body.name).toBe(
      'Gizli',
    )
  })

  test('unknown columns are offered for matching by hand', async () => {
    const { owner } = await createOffice(server)
    const file = ['Sıra;Kim;Kod', `1;Ada\0;${A}`, '2;;']
    const refused = await sendList(owner, file)
    expect(refused.status).toBe(422)
    expect(refused.body.columns[2]).toEqual({
      title: 'Kod',
      sample: A,
      field: null,
    })
    const matched = await sendList(owner, file, { columns: ',name,tax_no' })
    expect(matched.body).toMatchObject({ created: 1, errors: [] })
    expect((await sendList(owner, file, { columns: 'role' })).status).toBe(422)
  })

  test(
    '20,000 rows are read and one more is refused',
    { timeout: 120_000 },
    async () => {
      const { owner } = await createOffice(server)
      const rows = (count) => [
        'Ünvan;VKN',
        ...Array.from({ length: count }, (_, n) => `M ${n};${makeTaxNo(n)}`),
      ]
      expect(
        (await sendList(owner, rows(20_000), { dry_run: 'true' })).body.created,
      ).toBe(20_000)
      expect((await sendList(owner, rows(20_001))).status).toBe(413)
    },
  )

  test('says when a workbook has further tabs', async () => {
    const { owner } = await createOffice(server)
    const tab = (sheet, number) => ({
      sheet,
      data: [
        ['Ünvan', 'VKN'],
        [sheet, number],
      ],
    })
    const file = await writeExcelFile([
      tab('Şirketler', A),
      tab('Şahıslar', B),
    ]).toBuffer()
    expect((await sendList(owner, file)).body).toMatchObject({
      created: 1,
      unread_sheets: 1,
    })
  })

  test('an old workbook is told to be saved as xlsx', async () => {
    const { owner } = await createOffice(server)
    const { status, body } = await sendList(
      owner,
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    )
    expect([status, body.message]).toEqual([
      415,
      expect.stringContaining('.xlsx'),
    ])
  })
})
