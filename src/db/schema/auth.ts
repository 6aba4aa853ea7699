import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { profiles } from './people'

// Better Auth's tables, under its own field names. The application role cannot touch them.

const moment = (name: string) => timestamp(name, { withTimezone: true })

const common = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: moment('created_at').notNull().defaultNow(),
  updatedAt: moment('updated_at').notNull().defaultNow(),
}

export const users = pgTable('users', {
  ...common,
  id: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean('email_verified').notNull().default(true),
  image: text(),
}).enableRLS()

const userId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

export const sessions = pgTable(
  'sessions',
  {
    ...common,
    userId: userId(),
    token: text().notNull().unique(),
    expiresAt: moment('expires_at').notNull(),
    ipAddress: text('ip_address'),
    userAgent: text('user_agent'),
    /** The one company that a client's token is for. */
    clientId: uuid('client_id'),
  },
  (t) => [index().on(t.userId)],
).enableRLS()

export const credentials = pgTable(
  'credentials',
  {
    ...common,
    userId: userId(),
    accountId: text('account_id').notNull(),
    providerId: text('provider_id').notNull(),
    password: text(),
  },
  (t) => [index().on(t.userId)],
).enableRLS()

export const verifications = pgTable(
  'verifications',
  {
    ...common,
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: moment('expires_at').notNull(),
  },
  (t) => [index().on(t.identifier)],
).enableRLS()

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: moment('expire'),
}).enableRLS()
