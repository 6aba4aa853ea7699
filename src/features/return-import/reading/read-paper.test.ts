import { existsSync, readFileSync } from 'node:fs'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { makeNationalId, makeTaxNo } from '@portal/domain/tax-numbers'
import { returnLines, slipLines } from '#/demo/papers/return-papers'
import { readFileName } from './file-name'
import { readPaper } from './read-paper'

const TAXPAYER = makeTaxNo(1)
const PREPARER = makeTaxNo(2)
const OTHER = makeTaxNo(3)
const filing = {
  name: 'KASIM EYLÜL GIDA LTD. ŞTİ.',
  taxId: TAXPAYER,
  type: 'vat',
  period: '2026-11',
  filedAt: '2026-12-23',
  amount: '13130.50',
  payBy: '2026-12-28',
  preparerId: PREPARER,
}
const textOf = (rows) => rows.map((row) => row.join(' '))
const slip = (changes = {}) => textOf(slipLines({ ...filing, ...changes }))
const taxReturn = (changes = {}) =>
  textOf(returnLines({ ...filing, ...changes }))
const read = (lines, name = 'x.pdf') => readPaper(lines.join('\r\n'), name)
const edit = (lines, from, to) => lines.map((line) => line.replace(from, to))
const anyOrderOf = (lines) =>
  fc.shuffledSubarray(lines, { minLength: lines.length })

/** This order is word for word the preparer's return, drawn up by the taxpayer. */
function readsAsSwapped(lines) {
  const [title, preparer, heading, taxpayer] = [
    'BEYANNAMESİ',
    PREPARER,
    'DÜZENLEYEN',
    TAXPAYER,
  ].map((words) => lines.findIndex((line) => line.includes(words)))
  return Math.max(title, preparer) < heading && heading < taxpayer
}

describe.each([
  ['vat', '2026-11'],
  ['withholding', '2026-11'],
  ['provisional', '2026-09'],
  ['income', '2025-12'],
  ['corporate', '2025-12'],
])('%s papers, with their lines in any order', (type, period) => {
  const common = {
    type,
    period,
    filed_at: '2026-12-23',
    corrected: false,
    taxpayer: { tax_id: TAXPAYER, rivals: [], maybePreparer: false },
  }

  it.each([
    [
      slip({ type, period }),
      { kind: 'slip', amount: '13130.50', pay_by: '2026-12-28' },
    ],
    [
      taxReturn({ type, period }),
      { kind: 'return', amount: null, pay_by: null },
    ],
  ])('read the same (%#)', (lines, own) => {
    fc.assert(
      fc.property(anyOrderOf(lines), (shuffled) => {
        fc.pre(!readsAsSwapped(shuffled))
        expect(read(shuffled)).toEqual({ ...common, ...own })
      }),
      { seed: 5, numRuns: 30 },
    )
  })
})

describe('a slip', () => {
  it('tells zero from a missing total', () => {
    expect(read(slip({ amount: '0.00' })).amount).toBe('0.00')
    expect(
      read(slip().filter((line) => !line.startsWith('TOPLAM'))).amount,
    ).toBeNull()
  })

  it('is read with its labels apart from their values', () => {
    const apart = edit(slip(), /(NUMARASI|Kodu|TOPLAM|Türü) /, '$1\n')
    expect(read(apart)).toEqual(read(slip()))
  })

  it('takes a national ID as the number', () => {
    const taxId = makeNationalId(3)
    expect(read(slip({ taxId })).taxpayer.tax_id).toBe(taxId)
  })

  it('names no taxpayer when two unlabelled numbers pass their check', () => {
    const lines = [...edit(slip(), 'NUMARASI ', 'NUMARASI\n'), PREPARER]
    expect(read(lines).taxpayer).toMatchObject({
      tax_id: null,
      rivals: [TAXPAYER, PREPARER],
    })
    expect(read(lines, `${TAXPAYER}_THK.pdf`).taxpayer).toMatchObject({
      tax_id: TAXPAYER,
      rivals: [],
    })
  })
})

describe('a return', () => {
  const shortLabels = edit(taxReturn(), 'Numarası', 'No')

  it('is never surely the preparer’s, whatever the order', () => {
    fc.assert(
      fc.property(anyOrderOf(shortLabels), (lines) => {
        const { tax_id, rivals } = read(lines).taxpayer
        expect([tax_id, ...rivals]).toContain(TAXPAYER)
      }),
      { seed: 5 },
    )
    const withoutTaxpayer = shortLabels.filter(
      (line) => !line.includes(TAXPAYER),
    )
    expect(read(withoutTaxpayer).taxpayer.tax_id).toBeNull()
  })

  it('is likeliest the number above the preparer’s part', () => {
    expect(read(shortLabels).taxpayer).toMatchObject({
      tax_id: TAXPAYER,
      rivals: [PREPARER],
    })
  })

  it('is in doubt where only the preparer’s number has the full label', () => {
    const swapped = edit(shortLabels, `No ${PREPARER}`, `Numarası ${PREPARER}`)
    expect(read(swapped).taxpayer).toEqual({
      tax_id: TAXPAYER,
      rivals: [PREPARER],
      maybePreparer: true,
    })
  })

  it('is read in its other spellings', () => {
    const lines = edit(
      edit(taxReturn(), /^(Yıl|Ay) /, '$1\n'),
      /Onay Zamanı.*/,
      'Onay Zamanı: 18/12/2026 16:24:47',
    )
    expect(read(lines)).toMatchObject({
      period: '2026-11',
      filed_at: '2026-12-18',
    })
    expect(
      read(edit(taxReturn(), 'Ay Kasım', 'Temmuz-Ağustos-Eylül')).period,
    ).toBe('2026-09')
  })

  it('stays the taxpayer’s when joined to its slip, or named after the preparer', () => {
    expect(read([...taxReturn(), ...slip()]).taxpayer.tax_id).toBe(TAXPAYER)
    expect(read(shortLabels, `${PREPARER}_BYN.pdf`).taxpayer.tax_id).toBe(
      TAXPAYER,
    )
  })

  it('knows a correction', () => {
    expect(read(taxReturn({ corrected: true })).corrected).toBe(true)
  })

  it('takes the period from the name only where the text lacks it', () => {
    const name = `${TAXPAYER}_Kdv1_202610202610_Beyanname.pdf`
    expect(read(taxReturn(), name).period).toBe('2026-11')
    expect(read(edit(taxReturn(), /^Yıl.*/, ''), name).period).toBe('2026-10')
  })
})

it.each([
  ['scanned', [' ']],
  ['social_security', ['SOSYAL GÜVENLİK KURUMU', 'TAHAKKUK FİŞİ', TAXPAYER]],
  ['penalty_notice', ['VERGİ / CEZA İHBARNAMESİ', ...taxReturn()]],
  ['other_tax', edit(slip(), 'Kodu 0015', 'Kodu 0040')],
  ['other_tax', [...taxReturn(), '(Vergi Sorumluları İçin)']],
  ['several_taxpayers', [...slip(), ...slip({ taxId: PREPARER })]],
  [
    'several_taxpayers',
    [...taxReturn(), ...edit(taxReturn({ taxId: OTHER }), '15:04', '15:09')],
  ],
  ['several_taxpayers', [...taxReturn(), ...slip({ taxId: OTHER })]],
  ['several_taxpayers', [...taxReturn(), ...taxReturn({ taxId: OTHER })]],
  [
    'several_taxpayers',
    [...slip(), ...edit(slip({ taxId: OTHER }), 'NUMARASI ', 'NUMARASI\n')],
  ],
  ['unrecognised', ['KİRA SÖZLEŞMESİ', TAXPAYER]],
])('sets a paper aside as %s', (reason, lines) => {
  expect(read(lines)).toEqual({ kind: null, reason })
})

it('reads any text without failing', () => {
  const line = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...slip(), ...taxReturn()),
  )
  fc.assert(
    fc.property(
      fc.array(line, { maxLength: 30 }),
      fc.string(),
      (lines, name) => {
        expect(['slip', 'return', null]).toContain(read(lines, name).kind)
      },
    ),
    { seed: 5 },
  )
})

const NAMES = '../shared/samples/returns/file-names.json'
it.skipIf(!existsSync(NAMES))(
  'reads nothing wrong from the names that offices use',
  () => {
    for (const { name, type, period_end } of JSON.parse(
      readFileSync(NAMES, 'utf8'),
    ).names) {
      const found = readFileName(name)
      expect(found.type, name).toBe(type)
      expect([period_end, null], name).toContain(found.period)
    }
  },
)
