import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { findMention } from './client-mention'
import { MONTH_NAMES } from './day-text'
import { periodFor } from './days'
import { intentOf, returnTypesIn } from './question'
import { readSpokenPeriod } from './spoken-period'

const questions = {
  missing_documents: [
    'which documents are missing?',
    'Hangi evraklarım eksik?',
    'EKSİK BELGE VAR MI',
    'eksigim var mi',
    'ne göndermem lazım',
    'What do I still need to send?',
    'KDV için hangi evraklar eksik',
    'kimler fiş göndermedi',
    'open requests',
    "Which clients haven't sent their receipts?",
    'İyi günler. Rica etsem eksik evraklar?',
  ],
  return_status: [
    'mart kdv verildi mi',
    'Geçen ayın KDV’si verildi mi?',
    'beyannamem ne durumda',
    'eksik beyannameler',
    'Was my VAT return for 2026/11 filed?',
    'gecici vergi odemem ne kadar',
    'Bu ay ne kadar vergi ödeyeceğim?',
    'Borcum var mı',
    'How much do I have to pay?',
  ],
  upcoming_appointment: ['Randevum ne zaman?', 'when is my next appointment'],
  certificate: [
    'vergi levhami nasil indiririm',
    'How do I download my tax certificate?',
  ],
  null: [
    'hava nasıl',
    'tell me a joke',
    'KDV oranı kaç?',
    'fatura kes',
    'ücreti nasıl öderim',
    '???',
  ],
}

describe('intentOf', () => {
  for (const [intent, sentences] of Object.entries(questions)) {
    it.each(sentences)(`takes "%s" for ${intent}`, (sentence) => {
      expect(String(intentOf(sentence))).toBe(intent)
    })
  }

  it('names return types', () => {
    expect(returnTypesIn("KDV'si ve muhtasarı")).toEqual(['vat', 'withholding'])
    expect(returnTypesIn('kurumlar geçici vergisi')).toEqual(['provisional'])
    expect(returnTypesIn('beyanname ne zaman gelir')).toEqual([])
  })
})

describe('readSpokenPeriod, in January 2027', () => {
  const read = (sentence) =>
    readSpokenPeriod(sentence, '2027-01').map(({ from, to }) =>
      from === to ? to : `${from}..${to}`,
    )

  it.each([
    ['mart kdv verildi mi', ['2026-03', '2027-03']],
    ['Ocak ayının', ['2027-01']],
    ["Aralık'ta", ['2026-12', '2027-12']],
    ['araligin kdvsi 2025', ['2025-12']],
    ['geçen ay', ['2026-12']],
    ['gecen ayki', ['2026-12']],
    ['last month', ['2026-12']],
    ['bu ayın', ['2027-01']],
    ['2026/11', ['2026-11']],
    ['11.2026', ['2026-11']],
    ['2026 11. ay', ['2026-11']],
    ['geçen yıl ocak', ['2026-01']],
    ['Nov 2026', ['2026-11']],
    ['2026 3. dönem geçici', ['2026-07..2026-09']],
    ['2026/3 dönemi KDV', ['2026-03']],
    ['2026/3 dönemi geçici vergi', ['2026-07..2026-09']],
    ['Q1', ['2027-01..2027-03']],
    ['last quarter', ['2026-10..2026-12']],
    ['2025 kurumlar', ['2025-01..2025-12']],
    ['may I see my returns', []],
    ['market 1234202612', []],
  ])('reads "%s"', (sentence, spans) => {
    expect(read(sentence)).toEqual(spans)
  })

  it('reads every spelling of a month alike', () => {
    const month = fc.integer({ min: 1, max: 12 })
    fc.assert(
      fc.property(
        fc.integer({ min: 2000, max: 2099 }),
        month,
        (year, number) => {
          const names = MONTH_NAMES[number - 1].map((name) => `${name} ${year}`)
          for (const said of [
            ...names,
            `${year}/${number}`,
            `${number}-${year}`,
          ]) {
            expect(read(`${said} kdv`)).toEqual([periodFor(year, number)])
          }
        },
      ),
      { seed: 1 },
    )
  })
})

describe('findMention', () => {
  const clients = [
    'Kaya Gıda Ltd. Şti.',
    'Kaya Tekstil',
    'IŞIK İNŞAAT',
    'Ekim Tarım',
    'Ayşe Demir',
    'Ocak Başı',
  ].map((name, at) => ({
    id: name,
    name,
    tax_no: `100000000${at}`,
    national_id: null,
  }))
  const named = (sentence) =>
    findMention(sentence, clients).clients.map(({ name }) => name)

  it.each([
    ["Kaya Gıda'nın eksik evrakı", ['Kaya Gıda Ltd. Şti.']],
    ['kaya gidanin kdvsi verildi mi', ['Kaya Gıda Ltd. Şti.']],
    ['kaya kdv', ['Kaya Gıda Ltd. Şti.', 'Kaya Tekstil']],
    ['ışığın randevusu ne zaman', ['IŞIK İNŞAAT']],
    ['which documents are missing for Demir?', ['Ayşe Demir']],
    ['1000000001 kdv', ['Kaya Tekstil']],
    ['ocak kdv verildi mi', []],
    ['Yılmaz İnşaat eksik evrak', []],
  ])('finds the client in "%s"', (sentence, names) => {
    expect(named(sentence)).toEqual(names)
  })

  it('does not take a name for a month', () => {
    const { rest } = findMention('Ekim Tarım kasım kdv', clients)
    expect(rest.trim()).toBe('kasım kdv')
  })

  it('notices a name that fits nobody, and only a name', () => {
    const stranger = (sentence) => findMention(sentence, clients).stranger
    expect(stranger("Yılmaz İnşaat'ın eksik evrakı")).toBe('Yılmaz İnşaat')
    for (const sentence of Object.values(questions).slice(0, 4).flat()) {
      expect([sentence, stranger(sentence)]).toEqual([sentence, null])
    }
  })
})
