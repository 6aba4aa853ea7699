import { notAnExtension } from '@portal/contract/return-rules'
import { loadFilingCalendar } from '@portal/domain/filing-calendar'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import {
  deleteExtension,
  insertExtension,
  pageExtensions,
} from './extension-store'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Extension, createExtension } from '@portal/contract/return-rules'
import type { RouteValues } from '@portal/contract/route'
import type { Scope } from '#/db/scope'

export async function listExtensions(
  scope: Scope,
  query: PageQuery,
): Promise<Page<Extension>> {
  const [{ dueDate }, page] = await Promise.all([
    loadFilingCalendar(),
    pageExtensions(scope, query),
  ])
  const items = page.items.map((row) => ({
    ...row,
    standing_due_date: dueDate(row.type, row.period),
    client_count: row.for_all ? null : row.client_count,
  }))
  return { ...page, items }
}

export async function addExtension(
  scope: Scope,
  { client_ids, ...values }: RouteValues<typeof createExtension>['body'],
): Promise<Extension> {
  if (client_ids) await requireClients(scope, client_ids)
  const standing = (await loadFilingCalendar()).dueDate(
    values.type,
    values.period,
  )
  if (values.due_date <= standing) throw notAnExtension(standing).at('due_date')
  const row = await insertExtension(
    scope,
    { ...values, for_all: !client_ids },
    client_ids ?? [],
  )
  await audit(scope, 'create', 'extension', row, values)
  return {
    ...row,
    standing_due_date: standing,
    client_count: client_ids?.length ?? null,
  }
}

export async function removeExtension(scope: Scope, id: string): Promise<void> {
  const { type, period, due_date } = await deleteExtension(scope, id)
  await audit(scope, 'delete', 'extension', { id }, { type, period, due_date })
}
