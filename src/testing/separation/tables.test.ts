import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { FEW_ROWS, databaseErrorOf } from '#/db/queries'
import { inSystemTransaction } from '#/db/transaction'
import { useServer } from '../use-server'
import { rowText, rowsOf, rowsQuery, tablesOf } from './catalogue'
import { buildWorld, sharesOffice } from './world'

const server = await useServer()
const tables = await tablesOf(server)
const granted = tables.filter((table) => table.granted)
const allCases = Object.values(
  import.meta.glob('../../**/*.separation.ts', {
    eager: true,
    import: 'default',
  }),
)
const readersOf = Object.assign({}, ...allCases.map((cases) => cases.tables))

let earlier
const { target, outsiders, deactivated } = await buildWorld(
  server,
  allCases,
  async (them) => {
    const offices = them.map(({ side }) => side.office.id)
    earlier = new Set(await rowsOf(server, tables, offices))
  },
)
const officeRows = await rowsOf(server, tables, [target.office.id])

const ROLES = {
  everyone: ['owner', 'staff', 'client'],
  client: ['owner', 'staff', 'client'],
  user: ['owner', 'staff', 'client'],
  'all staff': ['owner', 'staff'],
  staff: ['owner', 'staff'],
  owner: ['owner'],
  job: [],
}
const DENIED = '42501'
/** Staff add clients, and anyone in the office can cause a mail. */
const ADDED_BY_COLLEAGUES = ['clients', 'mail_outbox']

/** With no filter at all, as careless feature code might ask. Both forms of the policies must agree. */
async function readAll(db, table) {
  const query = sql.raw(rowsQuery(table))
  const read = async (statement) =>
    (await db.execute(statement)).rows.map(({ row }) => row).sort()
  const rows = await read(query)
  expect(await read(sql`${FEW_ROWS} ${query}`)).toEqual(rows)
  return rows
}

/** Runs a statement and takes it back. Gives its error code, and the rows that it left as they were. */
function attempt(user, statement, table) {
  // Any update moves a row, also one that sets what was there.
  const placed = sql.raw(`select ctid::text, ${rowText(table)} from ${table} t`)
  return user.inScope(async ({ db }) => {
    await db.execute(sql`savepoint attempt`)
    await db.execute(sql`set local role none`)
    const before = await db.execute(placed)
    await db.execute(sql`rollback to attempt`)
    const error = await db.execute(statement).then(() => null, databaseErrorOf)
    if (error) await db.execute(sql`rollback to attempt`)
    await db.execute(sql`set local role none`)
    const places = new Set(
      (await db.execute(placed)).rows.map(({ ctid }) => ctid),
    )
    await db.execute(sql`rollback to attempt`)
    const untouched = before.rows.filter(({ ctid }) => places.has(ctid))
    return { code: error?.code, untouched: untouched.map(({ row }) => row) }
  })
}

test('every table has row security', () => {
  expect(tables.filter(({ secured }) => !secured)).toEqual([])
})

test('every table that the application can reach says who may read it', () => {
  const names = granted.map(({ name }) => name)
  expect(names.filter((name) => !readersOf[name])).toEqual([])
})

test('every foreign key between office tables includes the office', async () => {
  const { rows } = await server.database.pool.query(`
    select conname from pg_constraint k
    join pg_attribute own on own.attrelid = k.conrelid and own.attname = 'office_id'
    join pg_attribute other on other.attrelid = k.confrelid and other.attname = 'office_id'
    where contype = 'f' and not (own.attnum = any (conkey) and other.attnum = any (confkey))`)
  expect(rows).toEqual([])
})

test('the application role bypasses nothing, and cannot enter a scope by itself', async () => {
  const { rows } = await server.database.pool.query(`
    select rolsuper, rolbypassrls, has_function_privilege(oid, 'enter_scope(text)', 'execute') as enters,
      exists (select from pg_class where relowner = r.oid) as owns
    from pg_roles r where rolname = 'portal_app'`)
  expect(Object.values(rows[0])).toEqual([false, false, false, false])
})

test('a function that works past row security is closed to other roles, and fixes its search path', async () => {
  const { rows } = await server.database.pool.query(`
    select proname, has_function_privilege('public', oid, 'execute') as open, proconfig
    from pg_proc where prosecdef and pronamespace = 'public'::regnamespace`)
  expect(rows).not.toEqual([])
  const loose = rows.filter(
    ({ open, proconfig }) =>
      open || !proconfig?.includes('search_path=public, pg_temp'),
  )
  expect(loose).toEqual([])
})

test('the application role cannot alter the audit trail, or promote anyone', async () => {
  const attempts = [
    [target.owner, "update audit_events set action = 'create'"],
    [target.owner, 'delete from audit_events'],
    [target.owner, 'truncate audit_events'],
    [target.staff, "update profiles set role = 'owner'"],
    [target.login, "update profiles set role = 'staff'"],
    [target.owner, 'select from sessions'],
  ]
  for (const [user, statement] of attempts) {
    const error = await user
      .inScope(({ db }) => db.execute(sql.raw(statement)))
      .catch(databaseErrorOf)
    expect(error.code, statement).toBe(DENIED)
  }
})

test("a statement of few rows does not read all of a staff member's clients", async () => {
  const planOf = (mark) =>
    target.staff.inScope(async ({ db }) => {
      const plan = await db.execute(sql`explain ${mark} select from clients`)
      return JSON.stringify(plan.rows)
    })
  expect(await planOf(sql``)).toContain('hashed')
  expect(await planOf(FEW_ROWS)).not.toContain('hashed')
})

test('deactivated staff get no scope', async () => {
  await expect(deactivated.inScope(async () => {})).rejects.toMatchObject({
    status: 401,
  })
})

// The pool hands out the connection that was released last, so each step reuses the one before's.
describe.each(granted.filter(({ name }) => readersOf[name]))(
  '$name',
  (table) => {
    const { name } = table
    const readers = readersOf[name]
    const officeWide = readers === 'everyone' || readers === 'all staff'
    const homeRows = officeRows.filter((row) => row.startsWith(`${name} `))
    const targetRows = homeRows.filter((row) => !earlier.has(row))
    const hiddenFrom = (outsider) => {
      if (!sharesOffice(outsider, target)) return homeRows
      return officeWide ? [] : targetRows
    }

    test(`shows its rows only to: ${readers}`, async () => {
      expect(officeWide ? homeRows : targetRows, 'seeded rows').not.toEqual([])
      const insiders = [target.owner, target.staff, target.login]
      for (const user of [...insiders, ...outsiders.map((each) => each.user)]) {
        const { role, office_id } = user.profile
        const rows = await user.inScope(({ db }) => readAll(db, name))
        const outsider = outsiders.find((each) => each.user === user)
        const hidden = outsider ? hiddenFrom(outsider) : []
        const wrong = rows.filter(
          (row) =>
            !ROLES[readers].includes(role) ||
            !row.includes(office_id) ||
            (readers === 'user' && !row.includes(`"user_id": "${user.id}"`)) ||
            hidden.includes(row),
        )
        expect(wrong, outsider?.name ?? role).toEqual([])
      }
    })

    test('shows nothing outside a scope, on a connection that just had one', async () => {
      await target.owner.inScope(({ db }) => readAll(db, name))
      const rows = await inSystemTransaction(server.database, async (db) => {
        await db.execute(sql`set local role portal_app`)
        return readAll(db, name)
      })
      expect(rows).toEqual([])
    })

    test('lets no outsider delete, change or move its rows', async () => {
      const column = name === 'offices' ? 'id' : 'office_id'
      for (const outsider of outsiders) {
        const statements = [
          `delete from ${name}`,
          ...[target, outsiders[0].side].map(
            ({ office }) => `update ${name} set ${column} = '${office.id}'`,
          ),
        ]
        for (const statement of statements) {
          const { untouched } = await attempt(
            outsider.user,
            sql.raw(statement),
            name,
          )
          const lost = hiddenFrom(outsider).filter(
            (row) => !untouched.includes(row),
          )
          expect(lost, `${outsider.name}: ${statement}`).toEqual([])
        }
      }
    })

    test("lets no outsider add a row in another's name", async () => {
      const columns = sql.raw(
        table.columns.map((column) => `"${column}"`).join(),
      )
      for (const outsider of outsiders) {
        if (
          sharesOffice(outsider, target) &&
          ADDED_BY_COLLEAGUES.includes(name)
        )
          continue
        for (const row of hiddenFrom(outsider).slice(-3)) {
          const json = row.slice(name.length + 1)
          const copy = sql`insert into ${sql.raw(name)} (${columns}) overriding system value select ${columns}
            from jsonb_populate_record(null::${sql.raw(name)}, ${json})`
          const { code } = await attempt(outsider.user, copy, name)
          expect(code, `${outsider.name}: ${row}`).toBe(DENIED)
        }
      }
    })
  },
)
