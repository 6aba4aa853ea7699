import { and, gt, sql } from 'drizzle-orm'
import { numberTaken } from '@portal/contract/clients'
import { isAnyId, onViolation } from '#/db/queries'
import { clientNotes, clientOfficers, clients } from '#/db/schema/clients'
import { lookupColumns } from './client-lookup'
import type { SQL } from 'drizzle-orm'
import type { Scope } from '#/db/scope'
import type { IdentifiedClient } from './complete-client'

type Clients = Array<IdentifiedClient>

const COLUMNS = sql.raw(
  'name, kind, tax_office, tax_no, national_id, nace_code, book_type, phone, email, track_from, archived, sort_key, search_text',
)

/** Any number of rows as one parameter, read with the table's own column types. */
function rowsOf(table: string, rows: Array<object>): SQL {
  return sql`json_populate_recordset(null::${sql.identifier(table)}, ${JSON.stringify(rows)})`
}

function clientRows(list: Clients): SQL {
  return rowsOf(
    'clients',
    list.map((client) => ({
      ...client,
      ...lookupColumns(client),
      officers: undefined,
      notes: undefined,
    })),
  )
}

async function insertOfficersAndNotes(
  { db }: Scope,
  list: Clients,
): Promise<void> {
  const officers = list.flatMap(({ id, officers: rows }) =>
    rows.map((officer, position) => ({ ...officer, client_id: id, position })),
  )
  const notes = list.flatMap(({ id, notes: text }) =>
    text ? [{ client_id: id, notes: text }] : [],
  )
  await Promise.all([
    officers.length > 0 &&
      db.execute(sql`
        insert into client_officers (id, client_id, position, full_name, role, share_pct)
        select id, client_id, position, full_name, role, share_pct from ${rowsOf('client_officers', officers)}`),
    notes.length > 0 &&
      db.execute(sql`
        insert into client_notes (client_id, notes)
        select client_id, notes from ${rowsOf('client_notes', notes)}`),
  ])
}

/** False if a number is taken. The transaction can then still be read, and must be rolled back. */
export async function insertClients(
  scope: Scope,
  list: Clients,
): Promise<boolean> {
  const now = sql`${scope.now}::timestamptz`
  const { rowCount } = await scope.db.execute(sql`
    insert into clients (id, ${COLUMNS}, created_at, updated_at, archived_at)
    select id, ${COLUMNS}, ${now}, ${now}, case when archived then ${now} end
    from ${clientRows(list)}
    on conflict do nothing`)
  if (rowCount !== list.length) return false
  await insertOfficersAndNotes(scope, list)
  return true
}

export async function updateClients(
  scope: Scope,
  list: Clients,
): Promise<void> {
  const { db, now } = scope
  const ids = list.map(({ id }) => id)
  await db
    .execute(
      sql`
      update clients set
        (${COLUMNS}) = (select ${COLUMNS} from (select given.*) own),
        archived_at = case when given.archived then coalesce(clients.archived_at, ${now}) end,
        updated_at = ${now},
        version = clients.version + 1
      from ${clientRows(list)} given
      where clients.id = given.id`,
    )
    .catch(
      onViolation({
        clients_tax_no_unique: () => numberTaken().at('tax_no'),
        clients_national_id_unique: () => numberTaken().at('national_id'),
      }),
    )
  await Promise.all([
    db.delete(clientOfficers).where(isAnyId(clientOfficers.client_id, ids)),
    db.delete(clientNotes).where(isAnyId(clientNotes.client_id, ids)),
  ])
  await insertOfficersAndNotes(scope, list)
}

/** Only ever moves the start back. Gives the clients that it changed. */
export function trackClientsFrom(
  { db, now }: Scope,
  ids: Array<string>,
  period: string,
): Promise<Array<{ id: string }>> {
  return db
    .update(clients)
    .set({
      track_from: period,
      updated_at: now.toISOString(),
      version: sql`${clients.version} + 1`,
    })
    .where(and(isAnyId(clients.id, ids), gt(clients.track_from, period)))
    .returning({ id: clients.id })
}
