import type { TestServer } from '../test-server'

interface TableFacts {
  name: string
  secured: boolean
  /** Whether the application's role has any privilege on it. */
  granted: boolean
  /** Those that can be written. */
  columns: Array<string>
}

export async function tablesOf(server: TestServer): Promise<Array<TableFacts>> {
  const { rows } = await server.database.pool.query<TableFacts>(`
    select relname as name, relrowsecurity as secured,
      has_table_privilege('portal_app', oid, 'select, insert, update, delete, truncate') as granted,
      array(select attname::text from pg_attribute where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
    from pg_class c
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
    order by relname`)
  return rows
}

/** A whole row `t` as text, which needs no knowledge of its columns. */
export const rowText = (table: string): string =>
  `'${table} ' || to_jsonb(t)::text as row`

export const rowsQuery = (table: string): string =>
  `select ${rowText(table)} from ${table} t`

/** Every row of these offices, read past row security. */
export async function rowsOf(
  server: TestServer,
  tables: Array<TableFacts>,
  officeIds: Array<string>,
): Promise<Array<string>> {
  const queries = tables
    .filter(({ granted }) => granted)
    .map(({ name }) => {
      const column = name === 'offices' ? 'id' : 'office_id'
      return `${rowsQuery(name)} where ${column} = any($1)`
    })
  const { rows } = await server.database.pool.query<{ row: string }>(
    `${queries.join(' union all ')} order by 1`,
    [officeIds],
  )
  return rows.map(({ row }) => row)
}
