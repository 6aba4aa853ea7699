import { getTableName, sql } from 'drizzle-orm'
import { foreignKey, uuid } from 'drizzle-orm/pg-core'
import { scopeSetting } from './policies'
import type { HasDefault, NotNull } from 'drizzle-orm'
import type {
  AnyPgColumn,
  ForeignKeyBuilder,
  PgUUIDBuilderInitial,
  UpdateDeleteAction,
} from 'drizzle-orm/pg-core'

/** The row's office. The scope fills it in, so no insert names it. */
export function officeId(): HasDefault<NotNull<PgUUIDBuilderInitial<''>>> {
  return uuid()
    .notNull()
    .default(sql.raw(`${scopeSetting('office_id')}::uuid`))
}

interface OfficeRow {
  office_id: AnyPgColumn
}

/**
 * A foreign key that includes the office. Key checks bypass row security, so a
 * plain key would accept another office's row. The target needs a unique
 * `(office_id, id)`.
 */
export function refersTo(
  row: OfficeRow,
  column: AnyPgColumn,
  target: OfficeRow & { id: AnyPgColumn },
  onDelete: 'cascade' | 'unlink' = 'cascade',
): ForeignKeyBuilder {
  // Without the column list, `set null` would clear the office too.
  const unlink = `set null ("${column.name}")` as UpdateDeleteAction
  return foreignKey({
    name: `${getTableName(column.table)}_${column.name}_fk`,
    columns: [row.office_id, column],
    foreignColumns: [target.office_id, target.id],
  }).onDelete(onDelete === 'unlink' ? unlink : 'cascade')
}
