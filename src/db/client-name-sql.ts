import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

/**
 * The name of the client that a row of this table names. A sub-select is looked
 * up for a page's rows alone, where a join may hash the whole register first.
 */
export function clientNameOf<T extends string | null = string>(
  table: string,
): SQL<NoInfer<T>> {
  return sql`(select c.name from clients c where c.id = ${sql.identifier(table)}.client_id)`
}
