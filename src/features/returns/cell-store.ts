import { sql } from 'drizzle-orm'
import { forbidden } from '@portal/contract/common-refusals'
import { OFFICE_ZONE } from '@portal/domain/days'
import { arrayOf, isAnyId } from '#/db/queries'
import { CLIENT_PART_LENGTH, addressOf } from './cell-id'
import { isExtendedForSome, loadOfficeCalendar } from './office-calendar'
import { cellOf, trackedCellsOf, valuesOf } from './stored-cell'
import type { SQL } from 'drizzle-orm'
import type { Scope } from '#/db/scope'
import type { Term } from './office-calendar'
import type { ClientRecord, StoredCell } from './stored-cell'

interface Reach {
  isOfType: SQL
  first: SQL
  last: SQL
}

function reachOf(terms: Array<Term>): Reach {
  const types = [...new Set(terms.map(({ type }) => type))]
  const periods = terms.map(({ period }) => period).sort()
  return {
    // The planner leaves a list out of the index lookup.
    isOfType:
      types.length === 1
        ? sql`type = ${types[0]}`
        : sql`type = any(${arrayOf(types, 'text')})`,
    first: sql`${periods[0] ?? null}`,
    last: sql`${periods.at(-1) ?? null}`,
  }
}

/** The columns of a `ClientRecord` for these terms, from the row of `clients` named `c`. */
export function recordColumns(
  terms: Array<Term>,
  { isOfType, first, last } = reachOf(terms),
): SQL {
  const extensionIds = terms.some(isExtendedForSome)
    ? sql`array(select extension_id from return_extension_clients where client_id = c.id)`
    : sql`'{}'::uuid[]`
  return sql`
    c.id, c.name, coalesce(c.tax_no, c.national_id) as tax_id, c.sort_key, c.track_from,
    to_char(c.archived_at at time zone ${OFFICE_ZONE}, 'YYYY-MM') as archived_in,
    ${extensionIds} as extension_ids,
    array_to_json(array(select o from (
      select type, frequency, starts, ends from return_obligations
      where client_id = c.id and ${isOfType}) o)) as obligations,
    (select string_agg(concat(type, ' ', period, ' ', status, ' ', filed_at, ' ', amount, ' ', pay_by, ' ', version), ' ')
      from returns where client_id = c.id and ${isOfType} and period between ${first} and ${last}) as marks`
}

/** The cells with these ids that the caller may reach, tracked or not. */
export async function findCells(
  scope: Scope,
  ids: ReadonlyArray<string>,
): Promise<Map<string, StoredCell>> {
  const { termOf } = await loadOfficeCalendar(scope)
  const addresses = ids.flatMap((id) => addressOf(id) ?? [])
  const terms = addresses.map(({ type, period }) => termOf(type, period))
  const parts = [...new Set(addresses.map((each) => each.clientPart))]
  const { rows } = await scope.db.execute<ClientRecord>(sql`
    select ${recordColumns(terms)} from unnest(${arrayOf(parts, 'text')}) part, lateral (
      select * from clients where id between (part || '0000000')::uuid and (part || 'fffffff')::uuid limit 1) c`)
  const clients = new Map(
    rows.map((client) => [
      client.id.slice(0, CLIENT_PART_LENGTH),
      { client, values: valuesOf(client) },
    ]),
  )
  const cells = addresses.flatMap(({ clientPart, type, period }) => {
    const own = clients.get(clientPart)
    return own ? cellOf(own.client, termOf(type, period), own.values) : []
  })
  return new Map(cells.map((cell) => [cell.id, cell]))
}

/** In the order asked. One foreign or unknown id refuses them all. */
export async function requireCells(
  scope: Scope,
  ids: ReadonlyArray<string>,
): Promise<Array<StoredCell>> {
  const cells = await findCells(scope, ids)
  return ids.map((id) => {
    const cell = cells.get(id)
    if (!cell) throw forbidden()
    return cell
  })
}

/** The tracked cells of these clients, by client name and then in the terms' order. */
export async function readCells(
  { db }: Scope,
  clientIds: Array<string>,
  terms: Array<Term>,
): Promise<Array<StoredCell>> {
  const { rows } = await db.execute<ClientRecord>(sql`
    select ${recordColumns(terms)} from clients c
    where ${isAnyId(sql`c.id`, clientIds)} order by c.sort_key, c.id`)
  return rows.flatMap((client) => trackedCellsOf(client, terms))
}
