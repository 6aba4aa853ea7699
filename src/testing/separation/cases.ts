import type { Role } from '@portal/contract/enums'
import type { TestClient, TestOffice, TestUser } from '../builders'
import type { TestReply } from '../http-caller'
import type { TestServer } from '../test-server'

/** One client and the people around it. The tests set three of these against each other. */
export interface Side {
  server: TestServer
  office: TestOffice
  owner: TestUser
  /** Assigned this client and no other. */
  staff: TestUser
  login: TestUser
  client: TestClient
  /** Put it in notes, titles and file names: no outsider may ever receive it. */
  mark: string
}

/** A side's ids: these, and whatever its `seed` returned. */
export type Ids<TSeeded> = TSeeded &
  Record<'owner' | 'staff' | 'login' | 'client', string>

export interface CallOptions {
  /** Who is allowed. By default the first role that the route takes. */
  as?: Role
  /** Makes it a multipart call, whose text fields are the body. */
  file?: [name: string, bytes: Uint8Array | string]
  /** The reply rightly shows what the whole office shares, such as a slot being busy. */
  shared?: boolean
  /** A foreign id is passed over in silence, not refused. It must still change nothing. */
  skipsForeignIds?: boolean
}

/** `'GET /path?query'`, or that with a body and options. It must succeed for someone allowed. */
export type Call = string | [line: string, body?: object, options?: CallOptions]

/** Who may read a table's rows. The first three include those after them. */
type Readers =
  | 'client'
  | 'staff'
  | 'owner'
  /** The person in `user_id`. */
  | 'user'
  | 'job'
  /** Office-wide, whichever client it came from. */
  | 'all staff'
  | 'everyone'

export interface Cases<TSeeded> {
  /** Makes a row in each of `tables`, and returns the ids that `routes` needs. Runs once for each side. */
  seed?: (side: Side) => Promise<TSeeded>
  /** Seeded ids that anyone in the office may name, such as a slot's. */
  officeWide?: Array<keyof TSeeded>
  routes: (ids: Ids<TSeeded>) => Array<Call>
  tables?: Record<string, Readers>
}

/** A feature's default export from its `*.separation.ts`. */
export function separationCases<TSeeded extends Record<string, string>>(
  cases: Cases<TSeeded>,
): Cases<TSeeded> {
  return cases
}

/** The body of a call that must succeed. */
export async function ok(call: Promise<TestReply>): Promise<TestReply['body']> {
  const { status, body, bytes } = await call
  if (status >= 300) throw new Error(`${status} ${bytes.toString()}`)
  return body
}
