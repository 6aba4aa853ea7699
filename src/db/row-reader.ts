import { Column, SQL, is } from 'drizzle-orm'
import type { DriverValueDecoder } from 'drizzle-orm'
import type { SelectedFieldsOrdered } from 'drizzle-orm/pg-core'

type Decoder = DriverValueDecoder<unknown, unknown>
type RowReader = (rows: Array<Array<unknown>>) => Array<Record<string, unknown>>

function decoderOf(field: unknown): Decoder | undefined {
  if (is(field, Column)) return field
  const expression = is(field, SQL.Aliased) ? field.sql : field
  return is(expression, SQL)
    ? (expression as SQL & { decoder: Decoder }).decoder
    : undefined
}

/**
 * Drizzle looks for a column's decoder again in every row, which is a tenth of a
 * page's time. This looks once. Nested selections are left to Drizzle.
 */
export function flatRowReader(
  fields: SelectedFieldsOrdered,
): RowReader | undefined {
  const columns: Array<{ name: string; decoder: Decoder; index: number }> = []
  for (const [index, { path, field }] of fields.entries()) {
    const [name, nested] = path
    const decoder = decoderOf(field)
    if (!name || nested || !decoder) return undefined
    columns.push({ name, decoder, index })
  }
  return (rows) =>
    rows.map((values) => {
      const row: Record<string, unknown> = {}
      for (const { name, decoder, index } of columns) {
        const value = values[index]
        row[name] = value === null ? null : decoder.mapFromDriverValue(value)
      }
      return row
    })
}
