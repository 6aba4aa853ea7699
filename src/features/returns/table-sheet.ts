import { monthName } from '@portal/domain/period-names'
import { taxTypeNames } from '@portal/contract/returns'
import { periodsOfYear, standingOf } from '@portal/domain/return-periods'
import type { Language, Phrase } from '@portal/contract/phrase'
import type { TableFilters } from '@portal/contract/return-table'
import type { Cell } from '@portal/contract/returns'
import type { Day } from '@portal/domain/days'
import type { Standing } from '@portal/domain/return-periods'
import type {
  Cell as SheetCell,
  Table,
} from '#/integrations/sheets/write-sheet'
import type { NumberedRow } from './table-service'

const WORDS = {
  client: { en: 'Client', tr: 'Mükellef' },
  number: { en: 'Tax number', tr: 'VKN / TCKN' },
  filedOn: { en: 'filed on', tr: 'verilme tarihi' },
  amount: { en: 'amount', tr: 'tutar' },
} satisfies Record<string, Phrase>

const pending = { en: 'Pending', tr: 'Bekliyor' }
const STANDINGS: Record<Standing, Phrase> = {
  filed: { en: 'Filed', tr: 'Verildi' },
  pending,
  due_soon: pending,
  overdue: { en: 'Overdue', tr: 'Gecikti' },
  n_a: { en: 'Not applicable', tr: 'Tabi değil' },
}

/** The twelve statuses come first, as on screen; filing dates and amounts follow. */
export function tableSheet(
  rows: Array<NumberedRow>,
  { type, year }: TableFilters,
  today: Day,
  language: Language,
): Table {
  const periods = periodsOfYear(year)
  const months = periods.map((period) => monthName(period, language))

  function line({ client_name, tax_id, cells }: NumberedRow): Array<SheetCell> {
    const across = (read: (cell: Cell) => SheetCell): Array<SheetCell> =>
      periods.map((period) => {
        const cell = cells.find((each) => each.period === period)
        return cell ? read(cell) : null
      })
    return [
      client_name,
      tax_id,
      ...across((cell) => STANDINGS[standingOf(cell, today)][language]),
      ...across(({ filed_at }) => filed_at && { day: filed_at }),
      ...across(({ amount }) => amount && { money: amount }),
    ]
  }

  return {
    name: `${taxTypeNames[type][language]} ${year}`,
    header: [
      WORDS.client[language],
      WORDS.number[language],
      ...months,
      ...months.map((month) => `${month}, ${WORDS.filedOn[language]}`),
      ...months.map((month) => `${month}, ${WORDS.amount[language]}`),
    ],
    rows: rows.map(line),
  }
}
