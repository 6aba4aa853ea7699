import { foreignKey, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../columns'
import { IS_JOB, IS_OWNER, allow } from '../policies'
import type { AnyPgColumn, ForeignKeyBuilder } from 'drizzle-orm/pg-core'

export const offices = pgTable(
  'offices',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    created_at: instant().notNull(),
  },
  () => [
    allow('select', 'true', 'id'),
    allow('update', IS_OWNER, 'id'),
    allow('delete', IS_JOB, 'id'),
  ],
)

/** For a table with no other parent that every row must have. */
export function belongsToOffice(row: {
  office_id: AnyPgColumn
}): ForeignKeyBuilder {
  return foreignKey({
    columns: [row.office_id],
    foreignColumns: [offices.id],
  }).onDelete('cascade')
}
