import { and, between, eq, sql } from 'drizzle-orm'
import { dayInPeriod } from '@portal/domain/days'
import { keyset } from '#/db/keyset'
import { found } from '#/db/queries'
import { invoices } from '#/db/schema/invoices'
import type { SQL } from 'drizzle-orm'
import type {
  CheckedLine,
  Invoice,
  InvoiceFilter,
  NewInvoices,
} from '@portal/contract/invoices'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { InvoiceLine } from '@portal/domain/invoice-cells'
import type { Scope } from '#/db/scope'

const order = keyset(invoices, ['date', 'id'], 'desc')

function matching({ client_id, period }: InvoiceFilter): SQL | undefined {
  return and(
    client_id ? eq(invoices.client_id, client_id) : undefined,
    period
      ? between(invoices.date, dayInPeriod(period, 1), dayInPeriod(period, 31))
      : undefined,
  )
}

export async function pageInvoices(
  { db }: Scope,
  query: InvoiceFilter & PageQuery,
): Promise<Page<Invoice>> {
  const rows = await db
    .select()
    .from(invoices)
    .where(and(matching(query), order.after(query.cursor)))
    .orderBy(...order.by)
    .limit(query.limit + 1)
  return order.page(rows, query.limit)
}

export function invoicesInBookOrder(
  { db }: Scope,
  filter: InvoiceFilter,
  limit: number,
): Promise<Array<Invoice>> {
  return db
    .select()
    .from(invoices)
    .where(matching(filter))
    .orderBy(invoices.date, invoices.number, invoices.vat_rate)
    .limit(limit)
}

/** The counterparty is not compared: a QR code gives a number where a sheet gives a name. */
export async function repeatedLines(
  { db }: Scope,
  { client_id, lines }: NewInvoices,
): Promise<Array<CheckedLine>> {
  const { rows } = await db.execute<{ at: number }>(sql`
    select ordinality::int - 1 as at
    from json_populate_recordset(null::invoices, ${JSON.stringify(lines)}) with ordinality
    where (upper(number), date, vat_rate, net) in (
      select upper(number), date, vat_rate, net from invoices where client_id = ${client_id})
    order by 1`)
  return rows.flatMap(({ at }) => lines[at] ?? [])
}

/** The rows travel as one parameter, so that their number does not change the SQL. */
export async function insertInvoices(
  { db }: Scope,
  rows: Array<Omit<Invoice, 'id'>>,
): Promise<Array<Invoice>> {
  const saved = await db.execute<Invoice>(sql`
    insert into invoices (client_id, number, date, counterparty, net, vat_rate, vat, total, source)
    select client_id, number, date, counterparty, net, vat_rate, vat, total, source
    from json_populate_recordset(null::invoices, ${JSON.stringify(rows)})
    returning id, client_id, number, date::text, counterparty, net, vat_rate, vat, total, source`)
  return saved.rows
}

export async function updateInvoice(
  { db }: Scope,
  invoiceId: string,
  line: InvoiceLine,
): Promise<Invoice> {
  const where = eq(invoices.id, invoiceId)
  return found(await db.update(invoices).set(line).where(where).returning())
}

export async function deleteInvoice(
  { db }: Scope,
  invoiceId: string,
): Promise<Invoice> {
  const where = eq(invoices.id, invoiceId)
  return found(await db.delete(invoices).where(where).returning())
}
