import { sql } from 'drizzle-orm'
import { listTables } from '#/db/catalogue'
import type { SQL } from 'drizzle-orm'
import type { Column } from '#/db/catalogue'
import type { Scope } from '#/db/scope'

export interface RecordTable {
  name: string
  columns: Array<Column>
  key: Array<string>
}

/** Each value as PostgreSQL writes it in JSON, with exact numbers as text. */
export type OfficeRecord = Record<string, unknown>

const PAGE_SIZE = 1000

/** The server's own working state. Any other table is the office's, new ones included. */
const NOT_RECORDS = new Set([
  'asked_spans',
  'document_exports',
  'document_words',
  'download_tickets',
  'dropped_files',
  'mail_outbox',
  'pending_spans',
  'reset_codes',
  'storage_use',
  'stored_replies',
  'tallies',
  'word_bitmaps',
])
const WORKING_COLUMN = /^(sealed_.*|.*_hash|.*_key|search_.*|push_tokens)$/

export async function listRecordTables({
  db,
}: Scope): Promise<Array<RecordTable>> {
  const tables = await listTables(db, { generated: true })
  return tables
    .filter(
      ({ name, columns }) =>
        !NOT_RECORDS.has(name) &&
        (name === 'offices' || columns.some((c) => c.name === 'office_id')),
    )
    .map(({ name, columns, key }) => ({
      name,
      key,
      columns: columns.filter((c) => !WORKING_COLUMN.test(c.name)),
    }))
}

const names = (list: Array<string>): SQL =>
  sql.join(
    list.map((name) => sql.identifier(name)),
    sql`, `,
  )

/** The rows after `last`, in the order of their key. Row security chooses whose. */
export async function pageRecords(
  { db }: Scope,
  { name, columns, key }: RecordTable,
  last?: OfficeRecord,
): Promise<Array<OfficeRecord>> {
  const values = columns.map(({ name: column, type }) =>
    type.startsWith('numeric')
      ? sql`${sql.identifier(column)}::text`
      : sql.identifier(column),
  )
  const after = last
    ? sql`(${names(key)}) > ${key.map((column) => last[column])}`
    : sql`true`
  const { rows } = await db.execute<{ record: OfficeRecord }>(sql`
    select to_json(page) as record from (
      select ${sql.join(values, sql`, `)} from ${sql.identifier(name)}
      where ${after} order by ${names(key)} limit ${PAGE_SIZE}
    ) page`)
  return rows.map(({ record }) => record)
}
