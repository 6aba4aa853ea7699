import { sql } from 'drizzle-orm'
import type { Db } from './connection'

export type Column = { name: string; type: string; serial: boolean }
export type Table = { name: string; columns: Array<Column>; key: Array<string> }

/** The product's tables with their columns and primary key, as the database has them now. */
export async function listTables(
  db: Db,
  { generated = false } = {},
): Promise<Array<Table>> {
  const { rows } = await db.execute<Table>(sql`
    select c.relname as name,
      json_agg(json_build_object(
        'name', a.attname,
        'type', format_type(a.atttypid, a.atttypmod),
        'serial', pg_get_serial_sequence(c.oid::regclass::text, a.attname) is not null
      ) order by a.attnum) as columns,
      coalesce(
        json_agg(a.attname order by array_position(p.conkey, a.attnum)) filter (where a.attnum = any(p.conkey)),
        '[]'
      ) as key
    from pg_class c
    join pg_attribute a on a.attrelid = c.oid
    left join pg_constraint p on p.conrelid = c.oid and p.contype = 'p'
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and a.attnum > 0 and not a.attisdropped and (${generated} or a.attgenerated = '')
    group by c.relname
    order by c.relname`)
  return rows
}

/** The SHA-256 of each file that a row names, by key. Null where none is recorded. */
export type NamedFiles = Map<string, string | null>

/**
 * Reads every `file_key` or `x_file_key` column, with its `sha256` or `x_sha256`.
 * It is one query, so that a key moving between two tables is seen in one of them.
 */
export async function listNamedFiles(
  db: Db,
  officeId?: string,
): Promise<NamedFiles> {
  const selects = (await listTables(db)).flatMap((table) => {
    const names = table.columns.map(({ name }) => name)
    const ofOffice =
      officeId && names.includes('office_id')
        ? sql`office_id = ${officeId}`
        : sql`true`
    return names
      .filter((name) => name.endsWith('file_key'))
      .map((name) => {
        const hash = name.replace(/file_key$/, 'sha256')
        return sql`
          select ${sql.identifier(name)} as key,
            ${names.includes(hash) ? sql.identifier(hash) : sql`null::text`} as sha256
          from ${sql.identifier(table.name)}
          where ${sql.identifier(name)} is not null and ${ofOffice}`
      })
  })
  const files: NamedFiles = new Map()
  if (selects.length === 0) return files
  const { rows } = await db.execute<{ key: string; sha256: string | null }>(
    sql.join(selects, sql` union all `),
  )
  for (const { key, sha256 } of rows) {
    files.set(key, sha256 ?? files.get(key) ?? null)
  }
  return files
}
