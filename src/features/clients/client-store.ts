import { count, desc, eq, isNotNull, sql } from 'drizzle-orm'
import { arrayOf, found, isAnyId, waitForTurn } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientMatches, hasJoined } from './client-filter-sql'
import type { SQL } from 'drizzle-orm'
import type { Client, ClientFilter } from '@portal/contract/clients'
import type { Scope } from '#/db/scope'

export const summaryColumns = {
  id: clients.id,
  office_id: clients.office_id,
  name: clients.name,
  kind: clients.kind,
  tax_office: clients.tax_office,
  tax_no: clients.tax_no,
  national_id: clients.national_id,
  nace_code: clients.nace_code,
  book_type: clients.book_type,
  phone: clients.phone,
  email: clients.email,
  archived: clients.archived,
  joined: hasJoined,
}

const detailColumns = {
  ...summaryColumns,
  track_from: clients.track_from,
  version: clients.version,
  notes: sql<
    string | null
  >`(select note.notes from client_notes note where note.client_id = clients.id)`,
  officers: sql<Client['officers']>`(
    select coalesce(json_agg(json_build_object('id', o.id, 'full_name', o.full_name, 'role', o.role, 'share_pct', o.share_pct) order by o.position), '[]')
    from client_officers o where o.client_id = clients.id)`,
}

export const inTurkishOrder = [clients.sort_key, clients.id]

export async function readClientIds(
  { db }: Scope,
  filter: ClientFilter,
): Promise<Array<string>> {
  const rows = await db
    .select({ id: clients.id })
    .from(clients)
    .where(clientMatches(filter))
    .orderBy(...inTurkishOrder)
  return rows.map((row) => row.id)
}

export function countClients(
  { db }: Scope,
  filter: ClientFilter,
): Promise<number> {
  return db.$count(clients, clientMatches(filter))
}

export async function readTaxOffices({ db }: Scope): Promise<Array<string>> {
  const rows = await db
    .select({ name: sql<string>`${clients.tax_office}` })
    .from(clients)
    .where(isNotNull(clients.tax_office))
    .groupBy(clients.tax_office)
    .orderBy(desc(count()), clients.tax_office)
  return rows.map(({ name }) => name)
}

function selectClients({ db }: Scope, where: SQL): Promise<Array<Client>> {
  return db
    .select(detailColumns)
    .from(clients)
    .where(where)
    .orderBy(...inTurkishOrder)
}

export async function readClient(
  scope: Scope,
  clientId: string,
): Promise<Client> {
  return found(await selectClients(scope, eq(clients.id, clientId)))
}

export function readClients(
  scope: Scope,
  filter: ClientFilter,
): Promise<Array<Client>> {
  return selectClients(scope, clientMatches(filter))
}

function holdsAnyOf(numbers: Array<string>): SQL {
  const list = sql`(select unnest(${arrayOf(numbers, 'text')}))`
  return sql`(${clients.tax_no} in ${list} or ${clients.national_id} in ${list})`
}

export function readHolders(
  scope: Scope,
  numbers: Array<string>,
): Promise<Array<Client>> {
  return selectClients(scope, holdsAnyOf(numbers))
}

/** Those of the numbers that any client of the office has, within the caller's reach or not. */
export async function readTakenNumbers(
  { db }: Scope,
  numbers: Array<string>,
): Promise<Array<string>> {
  const { rows } = await db.execute<{ number: string }>(
    sql`select taken_client_numbers(${arrayOf(numbers, 'text')}) as number`,
  )
  return rows.map(({ number }) => number)
}

/** A statement of its own, so that the next one reads the officers and notes of whoever it waited for. */
async function lock({ db }: Scope, where: SQL): Promise<void> {
  await db
    .select({ id: clients.id })
    .from(clients)
    .where(where)
    .orderBy(clients.id)
    .for('no key update')
}

/** Comes before any write to these clients or their returns, whose triggers take the same lock. */
export function lockClients(scope: Scope, ids: Array<string>): Promise<void> {
  return lock(scope, isAnyId(clients.id, ids))
}

/** One import of an office runs at a time, so that a list sent twice at once adds its clients once. */
export async function lockForImport(
  scope: Scope,
  numbers: Array<string>,
): Promise<void> {
  const key = `client-import ${scope.caller.office_id}`
  await waitForTurn(scope.db, key)
  await lock(scope, holdsAnyOf(numbers))
}
