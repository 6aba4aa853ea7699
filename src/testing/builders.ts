import { randomUUID } from 'node:crypto'
import { addYears } from 'date-fns/addYears'
import { dayAt, periodOf } from '@portal/domain/days'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { found } from '#/db/queries'
import { sessions, users } from '#/db/schema/auth'
import { clients } from '#/db/schema/clients'
import { offices } from '#/db/schema/offices'
import { clientLogins, profiles, staffAccess } from '#/db/schema/people'
import { lookupColumns } from '#/features/clients/client-lookup'
import { signToken } from '#/integrations/auth/tokens'
import { callerFor } from './http-caller'
import type { Role } from '@portal/contract/enums'
import type { Profile } from '@portal/contract/session'
import type { InScope, UserScope } from '#/db/scope'
import type { HttpCaller } from './http-caller'
import type { TestServer } from './test-server'

export type TestClient = typeof clients.$inferSelect

/** Signed in, with no password. */
export interface TestUser extends HttpCaller {
  id: string
  token: string
  profile: Profile
  inScope: InScope<UserScope>
}

export interface TestOffice {
  id: string
  owner: TestUser
  addClient: (fields?: Partial<TestClient>) => Promise<TestClient>
  addStaff: (
    assigned?: Array<{ id: string }>,
    name?: string,
  ) => Promise<TestUser>
  addLogin: (
    client: { id: string; name: string },
    name?: string,
  ) => Promise<TestUser>
}

let clientCount = 0

export async function createOffice(
  server: TestServer,
  officeName = 'Yılmaz Mali Müşavirlik',
): Promise<TestOffice> {
  const { db } = server
  const office_id = randomUUID()
  const now = (): string => server.services.clock().toISOString()

  async function addUser(
    role: Role,
    display_name: string,
    client?: { id: string; name: string },
  ): Promise<TestUser> {
    const id = randomUUID()
    const email = `${role}-${id.slice(0, 8)}@example.com`
    const person = { id, office_id, role, display_name, email }
    const sessionToken = randomUUID()
    await db.insert(profiles).values({ ...person, created_at: now() })
    await db.insert(users).values({ id, email, name: display_name })
    await db.insert(sessions).values({
      userId: id,
      token: sessionToken,
      clientId: client?.id,
      expiresAt: addYears(new Date(), 1),
    })
    const token = signToken(sessionToken, server.secret)
    return {
      ...callerFor(server.http, token),
      id,
      token,
      profile: {
        ...person,
        office_name: officeName,
        client_id: client?.id ?? null,
        client_name: client?.name ?? null,
      },
      inScope: (work) => server.scopes.asUser(sessionToken, work),
    }
  }

  await db
    .insert(offices)
    .values({ id: office_id, name: officeName, created_at: now() })

  return {
    id: office_id,
    owner: await addUser('owner', 'Ayşe Yılmaz'),

    async addClient(fields = {}) {
      clientCount += 1
      const name = fields.name ?? `Mükellef ${clientCount}`
      const tax_no = makeTaxNo(900_000 + clientCount)
      const rows = await db
        .insert(clients)
        .values({
          office_id,
          name,
          tax_no,
          kind: 'company',
          book_type: 'balance_sheet',
          track_from: periodOf(dayAt(now())),
          ...lookupColumns({ name, tax_no, ...fields }),
          created_at: now(),
          updated_at: now(),
          archived_at: fields.archived ? now() : null,
          ...fields,
        })
        .returning()
      return found(rows)
    },

    async addStaff(assigned = [], name = 'Mehmet Demir') {
      const staff = await addUser('staff', name)
      for (const { id } of assigned) {
        await db
          .insert(staffAccess)
          .values({ office_id, staff_id: staff.id, client_id: id })
      }
      return staff
    },

    async addLogin(client, name = 'Zeynep Kaya') {
      const login = await addUser('client', name, client)
      await db.insert(clientLogins).values({
        office_id,
        user_id: login.id,
        client_id: client.id,
        joined_at: now(),
      })
      return login
    },
  }
}
