import {
  MAX_EXPORTED_INVOICES,
  tooManyToExport,
} from '@portal/contract/invoices'
import { portableName } from '@portal/domain/file-names'
import { found } from '#/db/queries'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import * as store from './invoice-store'
import type {
  CheckedLine,
  Invoice,
  InvoiceFilter,
  InvoiceSource,
  NewInvoices,
} from '@portal/contract/invoices'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

export async function listInvoices(
  scope: Scope,
  query: InvoiceFilter & PageQuery,
): Promise<Page<Invoice>> {
  if (query.client_id) await requireClients(scope, [query.client_id])
  return store.pageInvoices(scope, query)
}

export async function createInvoices(
  scope: Scope,
  { client_id, lines }: NewInvoices,
  source: InvoiceSource,
): Promise<{ items: Array<Invoice> }> {
  await requireClients(scope, [client_id])
  const rows = lines.map((line) => ({ source, ...line, client_id }))
  const items = await store.insertInvoices(scope, rows)
  await audit(scope, 'create', 'invoice', items)
  return { items }
}

/** A correction leaves the source as it was. */
export async function correctInvoice(
  scope: Scope,
  id: string,
  { source: _, ...line }: CheckedLine,
): Promise<Invoice> {
  const invoice = await store.updateInvoice(scope, id, line)
  await audit(scope, 'update', 'invoice', invoice)
  return invoice
}

export async function removeInvoice(scope: Scope, id: string): Promise<void> {
  await audit(scope, 'delete', 'invoice', await store.deleteInvoice(scope, id))
}

export async function invoicesToExport(
  scope: Scope,
  filter: InvoiceFilter & { client_id: string },
): Promise<{ name: string; invoices: Array<Invoice> }> {
  const { client_id, period } = filter
  const client = found(await requireClients(scope, [client_id]))
  const limit = MAX_EXPORTED_INVOICES + 1
  const invoices = await store.invoicesInBookOrder(scope, filter, limit)
  if (invoices.length === limit) throw tooManyToExport()
  await audit(scope, 'export', 'invoice', { client_id })
  const name = period ? `${client.name} ${period}` : client.name
  return { name: portableName(name, 250), invoices }
}
