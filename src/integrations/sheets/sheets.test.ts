import { buffer } from 'node:stream/consumers'
import fc from 'fast-check'
import readWorkbook from 'read-excel-file/universal'
import { describe, expect, it } from 'vitest'
import writeExcelFile from 'write-excel-file/node'
import { ZipFile } from 'yazl'
import { shieldText, unshieldText } from './csv-text'
import { readSheets } from './read-sheets'
import { writeSheet } from './write-sheet'

const read = async (content) => (await readSheets(Buffer.from(content)))[0]
const refusalOf = (content) =>
  read(content).then(
    () => 'read',
    (error) => error.code,
  )
const zipOf = (name, content) => {
  const zip = new ZipFile()
  zip.addBuffer(Buffer.from(content), name)
  zip.end()
  return buffer(zip.outputStream)
}

describe('reading CSV', () => {
  const text = 'Ünvan;Vergi No\r\nIşık, Oğul ve Şürekâsı;1002003001\r\n'
  const rows = [
    { number: 1, cells: ['Ünvan', 'Vergi No'] },
    { number: 2, cells: ['Işık, Oğul ve Şürekâsı', '1002003001'] },
  ]
  const windows1254 = Buffer.from(
    text.replace(
      /[şığŞ]/g,
      (letter) => ({ ş: 'þ', ı: 'ý', ğ: 'ð', Ş: 'Þ' })[letter],
    ),
    'latin1',
  )

  it.each([
    ['UTF-8', text],
    ['UTF-8 with a mark', `\ufeff${text}`],
    ['Windows-1254', windows1254],
    [
      'Unicode text',
      Buffer.from(`\ufeff${text.replaceAll(';', '\t')}`, 'utf16le'),
    ],
    ['a separator line', `sep=;\n${text}`],
    ['commas', 'Ünvan,Vergi No\n"Işık, Oğul ve Şürekâsı", "1002003001"'],
  ])('reads %s', async (_, content) => {
    expect(await read(content)).toEqual(rows)
  })

  it('numbers rows as Excel does, past blank rows and line breaks in a cell', async () => {
    expect(await read('Liste\n\na;b\n"one\ntwo";2\n;;\nc;3')).toEqual([
      { number: 1, cells: ['Liste'] },
      { number: 3, cells: ['a', 'b'] },
      { number: 4, cells: ['one\ntwo', '2'] },
      { number: 6, cells: ['c', '3'] },
    ])
  })

  it('reads a list that ends in a million blank rows', async () => {
    expect(await read(text + ';\r\n'.repeat(1_000_000))).toEqual(rows)
  })

  it('names the row of a quotation mark that is never closed', async () => {
    await expect(read('a;b\nc;d\n"e;f\ng;h')).rejects.toThrow('Row 3')
  })

  it('gives rows or a refusal for any bytes', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom(...'aş1;,"\r\n\t\0= ') }),
        async (content) => {
          expect(await refusalOf(content)).toMatch(
            /^(read|empty_sheet|not_a_sheet|unclosed_quote|unreadable_letters)$/,
          )
        },
      ),
      { seed: 1, numRuns: 150 },
    )
  })
})

describe('reading xlsx', () => {
  it("keeps the sheet's row numbers, reads values as text and skips empty tabs", async () => {
    const file = await writeExcelFile([
      { sheet: 'Kapak', data: [[]] },
      {
        sheet: 'Liste',
        data: [
          [],
          [null, ' a '],
          [],
          [
            10101010150,
            { value: new Date('2027-01-31'), format: 'dd.mm.yyyy' },
          ],
        ],
      },
    ]).toBuffer()
    expect(await read(file)).toEqual([
      { number: 2, cells: ['', 'a'] },
      { number: 4, cells: ['10101010150', '2027-01-31'] },
    ])
  })
})

describe('refusals', () => {
  const sheet = (xml) => zipOf('xl/worksheets/sheet1.xml', xml)

  it.each([
    ['empty_sheet', () => ''],
    ['empty_sheet', () => ';;;\r\n;;;\r\n'],
    ['old_workbook', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
    [
      'not_a_sheet',
      () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    ],
    [
      'not_a_sheet',
      () => '<html><table><tr><td>Ünvan</td></tr></table></html>',
    ],
    ['damaged_workbook', () => 'PK\x03\x04 and no more'],
    ['damaged_workbook', () => zipOf('word/document.xml', '<w/>')],
    ['too_many_rows', () => 'a;1\n'.repeat(21_000)],
    ['too_many_rows', () => `a${'\n'.repeat(2_000_000)}a`],
    ['row_too_long', () => `a;b\n"${'c;d\n'.repeat(100_000)}`],
    ['row_too_long', () => `a${';'.repeat(2_000_000)}a`],
    ['too_many_columns', () => 'a;'.repeat(300)],
    ['too_many_rows', () => sheet('<row r="999999999"/>')],
    ['too_many_rows', () => sheet('<c r="A1048576"><v>1</v></c>')],
    ['too_many_columns', () => sheet('<c r="XFD1"><v>1</v></c>')],
    ['unpacks_too_large', () => sheet(Buffer.alloc(101 * 1024 * 1024))],
  ])('%s (%#)', { timeout: 30_000 }, async (code, make) => {
    expect(await refusalOf(await make())).toBe(code)
  })
})

describe('writing', () => {
  const table = {
    name: 'Liste',
    header: ['Ad', 'No', 'NACE', 'Tutar', 'Gün', 'Adet', 'Boş'],
    rows: [
      [
        '=1+1',
        '0012345672',
        '10.11.01',
        { money: '-1234.50' },
        { day: '2027-01-31' },
        3,
        null,
      ],
    ],
  }

  it('writes CSV for Turkish Excel', async () => {
    expect(String(await writeSheet('csv', table))).toBe(
      '\ufeffAd;No;NACE;Tutar;Gün;Adet;Boş\r\n' +
        `'=1+1;"=""0012345672""";"=""10.11.01""";"-1234,50";31.01.2027;3;\r\n`,
    )
  })

  it('writes typed cells to xlsx', async () => {
    const [{ data }] = await readWorkbook(await writeSheet('xlsx', table))
    expect(data[1]).toEqual([
      '=1+1',
      '0012345672',
      '10.11.01',
      -1234.5,
      new Date('2027-01-31'),
      3,
      null,
    ])
  })

  const awkward = fc
    .string({
      unit: fc.constantFrom(...`aş0189;,"'=+-@.<&_x \n`),
      minLength: 1,
    })
    .filter((text) => text === text.trim())

  it('takes any shield off again', () => {
    fc.assert(
      fc.property(awkward, (text) => {
        expect(unshieldText(shieldText(text))).toBe(text)
      }),
      { seed: 1, numRuns: 2000 },
    )
  })

  it.each(['csv', 'xlsx'])(
    'reads back from %s the text that it wrote',
    async (format) => {
      const rows = [
        ['_x0041_', 'a_x000D_b'],
        ...fc.sample(fc.tuple(awkward, awkward), { seed: 1, numRuns: 500 }),
      ]
      const file = await writeSheet(format, {
        name: 'a',
        header: ['Ünvan', 'Not'],
        rows,
      })
      expect((await read(file)).slice(1).map(({ cells }) => cells)).toEqual(
        rows,
      )
    },
  )
})
