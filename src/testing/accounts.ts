import { randomUUID } from 'node:crypto'
import { hashPassword } from 'better-auth/crypto'
import { credentials } from '#/db/schema/auth'
import { callerFor } from './http-caller'
import type { Profile, SignedIn } from '@portal/contract/session'
import type { HttpCaller, TestReply } from './http-caller'
import type { TestServer } from './test-server'

// People who came in through the real routes, and so have a password.

export const PASSWORD = 'doğru at pil zımba'

interface RealUser extends HttpCaller, SignedIn {
  id: string
  email: Profile['email']
}

export const newAddress = (): string => `${randomUUID()}@example.com`

export function signedInAs(server: TestServer, reply: TestReply): RealUser {
  if (reply.status >= 300) throw new Error(reply.bytes.toString())
  const { token, profile } = reply.body as SignedIn
  const { id, email } = profile
  return { ...callerFor(server.http, token), id, email, token, profile }
}

export async function registerOffice(server: TestServer): Promise<RealUser> {
  return signedInAs(
    server,
    await server.nobody.post('/auth/register', {
      office_name: 'Yılmaz Mali Müşavirlik',
      display_name: 'Ayşe Yılmaz',
      email: newAddress(),
      password: PASSWORD,
    }),
  )
}

/** Takes the reply of any route that invites. */
export async function accept(
  server: TestServer,
  invite: TestReply,
): Promise<RealUser> {
  const body = { code: invite.body.code, password: PASSWORD }
  return signedInAs(
    server,
    await server.nobody.post('/auth/invite/accept', body),
  )
}

let passwordHash: Promise<string> | undefined

/** Lets one of the builders' users sign in with `PASSWORD`. */
export async function givePassword(
  server: TestServer,
  { id }: { id: string },
): Promise<void> {
  await server.db
    .insert(credentials)
    .values({
      id,
      userId: id,
      accountId: id,
      providerId: 'credential',
      password: await (passwordHash ??= hashPassword(PASSWORD)),
    })
    .onConflictDoNothing()
}
