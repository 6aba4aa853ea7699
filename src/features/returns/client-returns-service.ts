import { periodOf, shiftPeriod } from '@portal/domain/days'
import {
  periodsBetween,
  periodsOfYear,
  taxTypes,
} from '@portal/domain/return-periods'
import { found } from '#/db/queries'
import { requireClients } from '../clients/client-access'
import { readAttachments } from './attachment-store'
import { readCells, requireCells } from './cell-store'
import { readHistory } from './change-store'
import { loadOfficeCalendar } from './office-calendar'
import type {
  CellWithFiles,
  HistoryEntry,
  NamedCell,
} from '@portal/contract/returns'
import type { Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'

/** Far enough back to hold a yearly return until the next one's period ends. */
const LATEST_MONTHS = 12

async function withFiles(
  scope: Scope,
  cells: Array<NamedCell>,
): Promise<Array<CellWithFiles>> {
  const files = await readAttachments(
    scope,
    cells.map((cell) => cell.id),
  )
  return cells.map((cell) => ({ ...cell, files: files.get(cell.id) ?? [] }))
}

/** The returns that apply to these clients, by client and then by period. Clients out of reach give none. */
export async function returnsForPeriods(
  scope: Scope,
  clientIds: Array<string>,
  periods: Array<Period>,
  types: ReadonlyArray<TaxType> = taxTypes,
): Promise<Array<NamedCell>> {
  const { termOf } = await loadOfficeCalendar(scope)
  const terms = periods.flatMap((period) =>
    types.map((type) => termOf(type, period)),
  )
  const cells = await readCells(scope, clientIds, terms)
  return cells.filter((cell) => cell.status !== 'n_a')
}

/** Each type's latest period that has ended, and any other return whose payment date is still to come. */
async function latestReturns(
  scope: Scope,
  clientId: string,
): Promise<Array<NamedCell>> {
  const month = periodOf(scope.today)
  const periods = periodsBetween(
    shiftPeriod(month, -LATEST_MONTHS),
    shiftPeriod(month, LATEST_MONTHS - 1),
  )
  const cells = await returnsForPeriods(scope, [clientId], periods)
  const ended = cells.filter((cell) => cell.period < month)
  const latest = new Map(ended.map((cell) => [cell.type, cell]))
  const isCurrent = (cell: NamedCell): boolean =>
    cell.period >= shiftPeriod(month, -cell.months)
  const stillToPay = (cell: NamedCell): boolean =>
    cell.status === 'filed' &&
    (cell.pay_by ?? cell.due_date ?? '') >= scope.today
  return cells.filter(
    (cell) =>
      (latest.get(cell.type) === cell && isCurrent(cell)) || stillToPay(cell),
  )
}

/** Newest first. */
export async function listClientReturns(
  scope: Scope,
  clientId: string,
  year?: number,
): Promise<{ items: Array<CellWithFiles> }> {
  await requireClients(scope, [clientId])
  const cells = await (year
    ? returnsForPeriods(scope, [clientId], periodsOfYear(year))
    : latestReturns(scope, clientId))
  cells.sort(
    (a, b) =>
      b.period.localeCompare(a.period) ||
      taxTypes.indexOf(a.type) - taxTypes.indexOf(b.type),
  )
  return { items: await withFiles(scope, cells) }
}

export async function readReturn(
  scope: Scope,
  id: string,
): Promise<CellWithFiles & { history: Array<HistoryEntry> }> {
  const cells = await requireCells(scope, [id])
  const [withItsFiles, history] = await Promise.all([
    withFiles(scope, cells),
    readHistory(scope, id),
  ])
  return { ...found(withItsFiles), history }
}
