import { periodName } from '@portal/domain/period-names'
import { periodOf } from '@portal/domain/days'
import { asksWhatToPay, returnTypesIn } from '@portal/domain/question'
import {
  periodNowDue,
  periodsBetween,
  taxTypes,
} from '@portal/domain/return-periods'
import { readSpokenPeriod } from '@portal/domain/spoken-period'
import { readClientIds } from '#/features/clients/client-store'
import {
  listClientReturns,
  returnsForPeriods,
} from '#/features/returns/client-returns-service'
import { MAX_LISTED, about } from './answer'
import { returnItem, tallyLines } from './return-lines'
import type { NamedCell } from '@portal/contract/returns'
import type { TaxType } from '@portal/domain/return-periods'
import type { PeriodSpan } from '@portal/domain/spoken-period'
import type { Findings, Question } from './answer'

const opening = { en: 'Return status:', tr: 'Beyanname durumu:' }

/** Without a period, the question is about what is being filed now. */
async function latestCells(
  { scope, client }: Question,
  types: ReadonlyArray<TaxType>,
): Promise<Array<NamedCell>> {
  if (client) {
    const { items } = await listClientReturns(scope, client.id)
    return items.filter(({ type }) => types.includes(type))
  }
  const ids = await readClientIds(scope, {})
  const byType = types.map((type) =>
    returnsForPeriods(scope, ids, [periodNowDue(type, scope.today)], [type]),
  )
  return (await Promise.all(byType)).flat()
}

/** The returns of the likeliest reading of the period that has any. */
async function cellsIn(
  { scope, client }: Question,
  spans: Array<PeriodSpan>,
  types: ReadonlyArray<TaxType>,
): Promise<Array<NamedCell>> {
  const ids = client ? [client.id] : await readClientIds(scope, {})
  for (const { from, to } of spans) {
    const cells = await returnsForPeriods(
      scope,
      ids,
      periodsBetween(from, to),
      types,
    )
    if (cells.length > 0) return cells
  }
  return []
}

function forAllClients(
  question: Question,
  cells: Array<NamedCell>,
): Omit<Findings, 'screen'> {
  const { say } = question
  const pending = cells.filter(({ status }) => status === 'pending')
  const heading =
    pending.length > MAX_LISTED
      ? {
          en: `The first ${MAX_LISTED} of ${pending.length} not filed:`,
          tr: `Verilmeyen ${pending.length} beyannameden ilk ${MAX_LISTED} tanesi:`,
        }
      : { en: 'Not filed:', tr: 'Verilmeyenler:' }
  const lines = [
    say(opening),
    ...tallyLines(cells, question),
    ...(pending.length > 0 ? [say(heading)] : []),
  ]
  return {
    lead: about(question, lines.join('\n')),
    items: pending
      .slice(0, MAX_LISTED)
      .map((cell) => returnItem(cell, question)),
  }
}

export async function returnStatus(question: Question): Promise<Findings> {
  const { scope, sentence, client, language, say } = question
  const named = returnTypesIn(sentence)
  const types = named.length > 0 ? named : taxTypes
  const month = periodOf(scope.today)
  const spoken = readSpokenPeriod(sentence, month)
  // What is paid this month was filed for an earlier period.
  const isPayingNow =
    asksWhatToPay(sentence) &&
    spoken[0]?.from === month &&
    spoken[0].to === month
  const spans = isPayingNow ? [] : spoken
  const cells = await (spans[0]
    ? cellsIn(question, spans, types)
    : latestCells(question, types))
  const screen = {
    opens: 'returns',
    client_id: client?.id,
    title: say({ en: 'All returns', tr: 'Tüm beyannameler' }),
  } as const

  if (cells.length === 0) {
    const when = spans[0]
      ? periodName(language, spans[0].from, spans[0].to)
      : say({ en: 'the latest period', tr: 'Son dönem' })
    const none = {
      en: `No such return is tracked for ${when}.`,
      tr: `${when} için takip edilen böyle bir beyanname yok.`,
    }
    return { lead: about(question, say(none)), items: [], screen }
  }
  if (!client) return { ...forAllClients(question, cells), screen }
  return {
    lead: about(question, say(opening)),
    items: cells.map((cell) => returnItem(cell, question)),
    screen,
  }
}
