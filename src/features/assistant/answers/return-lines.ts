import { periodName } from '@portal/domain/period-names'
import { taxTypeNames } from '@portal/contract/returns'
import { writeDay } from '@portal/domain/day-text'
import { shiftPeriod } from '@portal/domain/days'
import { writeAmount } from '@portal/domain/money'
import { standingOf } from '@portal/domain/return-periods'
import { itemWords, joined } from './answer'
import type { AnswerLink } from '@portal/contract/assistant'
import type { Phrase } from '@portal/contract/phrase'
import type { NamedCell } from '@portal/contract/returns'
import type { Question } from './answer'

function nameOf(
  { type, period, months }: NamedCell,
  { language, say }: Question,
): string {
  const first = shiftPeriod(period, 1 - months)
  return joined(say(taxTypeNames[type]), periodName(language, first, period))
}

function payment({ amount, pay_by, due_date }: NamedCell): Phrase | null {
  if (amount === null) return null
  if (Number(amount) === 0) return { en: 'Nothing to pay', tr: 'Ödeme çıkmadı' }
  const lira = `${writeAmount(amount)} TL`
  const day = pay_by ?? due_date
  return day
    ? {
        en: `${lira} to pay by ${writeDay(day)}`,
        tr: `${lira}, son ödeme ${writeDay(day)}`,
      }
    : { en: lira, tr: lira }
}

function stateOf(
  cell: NamedCell,
  { scope, say }: Question,
): Pick<AnswerLink, 'detail' | 'tone'> {
  if (cell.filed_at) {
    const day = writeDay(cell.filed_at)
    const toPay = payment(cell)
    const filed = say({ en: `Filed on ${day}`, tr: `Verildi (${day})` })
    return { tone: 'good', detail: joined(filed, toPay && say(toPay)) }
  }
  const overdue = standingOf(cell, scope.today) === 'overdue'
  const due = cell.due_date && writeDay(cell.due_date)
  return {
    tone: overdue ? 'bad' : 'waiting',
    detail: joined(
      say(
        overdue
          ? { en: 'Overdue', tr: 'Gecikti' }
          : { en: 'Not filed yet', tr: 'Henüz verilmedi' },
      ),
      due && say({ en: `Due ${due}`, tr: `Son gün ${due}` }),
    ),
  }
}

export function returnItem(cell: NamedCell, question: Question): AnswerLink {
  const { detail = '', tone } = stateOf(cell, question)
  return {
    ...itemWords(question, cell.client_name, nameOf(cell, question), detail),
    tone,
    opens: 'returns',
    id: cell.id,
    client_id: cell.client_id,
  }
}

/** "VAT · December 2026: 12 of 40 filed", for each type and period. */
export function tallyLines(
  cells: Array<NamedCell>,
  question: Question,
): Array<string> {
  const tallies = new Map<
    string,
    { first: NamedCell; filed: number; all: number }
  >()
  for (const cell of cells) {
    const key = `${cell.type} ${cell.period} ${cell.months}`
    const tally = tallies.get(key) ?? { first: cell, filed: 0, all: 0 }
    tally.all += 1
    if (cell.status === 'filed') tally.filed += 1
    tallies.set(key, tally)
  }
  return [...tallies.values()].map(({ first, filed, all }) => {
    const count = {
      en: `${filed} of ${all} filed`,
      tr: `${filed} / ${all} verildi`,
    }
    return `${nameOf(first, question)}: ${question.say(count)}`
  })
}
