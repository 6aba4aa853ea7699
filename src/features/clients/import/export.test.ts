import { describe, expect, test } from 'vitest'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { createOffice } from '#/testing/builders'
import { registerOf, sendList } from '#/testing/client-lists'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const A = makeTaxNo(1)
const TCKN = '10000000146'

describe.each(['csv', 'xlsx'])('exporting as %s', (format) => {
  const awkward = [
    {
      name: '=HYPERLINK("x"); Işık',
      tax_no: '0012345672',
      tax_office: 'Şişli',
      nace_code: '10.11.01',
      book_type: 'none',
      phone: '+90 532 000 00 01',
      email: 'a@example.com',
      notes: '- ilk satır\n- ikinci, "son"',
      track_from: '2026-03',
      officers: [
        { full_name: 'Ali Ak', role: 'partner', share_pct: 33.3333 },
        { full_name: 'Gül Ak', role: 'partner' },
        { full_name: 'Ali Ak', role: 'manager' },
      ],
    },
    { name: 'Çağrı', national_id: TCKN, tax_no: A, book_type: 'simplified' },
  ]
  const withoutIds = (clients) =>
    JSON.stringify(clients, (key, value) =>
      ['id', 'office_id'].includes(key) ? undefined : value,
    )

  test.each(['tr', 'en'])(
    'in %s imports back unchanged, also into another office',
    async (language) => {
      const { owner } = await createOffice(server)
      for (const client of awkward) await owner.post('/clients', client)
      const { bytes } = await owner.get(`/clients/export?format=${format}`, {
        'accept-language': language,
      })
      expect((await sendList(owner, bytes)).body).toMatchObject({
        created: 0,
        updated: 0,
        unchanged: 2,
        errors: [],
      })

      const other = await createOffice(server)
      await sendList(other.owner, bytes)
      expect(withoutIds(await registerOf(other.owner))).toBe(
        withoutIds(await registerOf(owner)),
      )
    },
  )

  test("holds only the caller's clients that match the filter", async () => {
    const office = await createOffice(server)
    const [ada, can] = [
      await office.addClient({ name: 'Ada' }),
      await office.addClient({ name: 'Can' }),
    ]
    await office.addClient({ name: 'Ada Gizli' })
    const staff = await office.addStaff([ada, can])
    const [rows] = await readSheets(
      (await staff.get(`/clients/export?format=${format}&q=ada`)).bytes,
    )
    expect(rows.map(({ cells }) => cells[0])).toEqual(['Name', 'Ada'])
  })

  test('the template is a header that the import knows', async () => {
    const { owner } = await createOffice(server)
    const [[header, ...rest]] = await readSheets(
      (await owner.get(`/clients/import/template?format=${format}`)).bytes,
    )
    expect(rest).toEqual([])
    const { body } = await sendList(owner, [
      header.cells.join(';'),
      `Ada;;;${A}`,
    ])
    expect(body.created).toBe(1)
    expect(body.columns.filter(({ field }) => !field)).toEqual([])
  })
})
