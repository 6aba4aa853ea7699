import { randomUUID } from 'node:crypto'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { PASSWORD, newAddress } from '#/testing/accounts'

export interface Call {
  /** Such as `POST /clients`. */
  line: string
  token?: string
  body?: object
  key?: string
}

interface Answer {
  status: number
  body: any
  bytes: Buffer
  headers: Headers
}

export async function call(
  origin: string,
  { line, token, body, key }: Call,
): Promise<Answer> {
  const [method, path] = line.split(' ')
  const isForm = body instanceof FormData
  const reply = await fetch(origin + path, {
    method,
    body: isForm ? body : body && JSON.stringify(body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(key && { 'idempotency-key': key }),
      ...(body && !isForm && { 'content-type': 'application/json' }),
    },
  })
  const { status, headers } = reply
  const bytes = Buffer.from(await reply.arrayBuffer())
  const isJson = headers.get('content-type')?.includes('json')
  return { status, headers, bytes, body: isJson && JSON.parse(String(bytes)) }
}

/** The body of a call that must succeed. */
export async function must(
  origin: string,
  made: Call,
): Promise<Answer['body']> {
  const { status, body, bytes } = await call(origin, made)
  if (status >= 300) throw new Error(`${made.line}: ${status} ${bytes}`)
  return body
}

export async function listAll(
  origin: string,
  token: string,
  path: string,
): Promise<Array<Answer['body']>> {
  const items = []
  let after = ''
  do {
    const line = `GET ${path}?limit=500${after}`
    const page = await must(origin, { line, token })
    items.push(...page.items)
    after = page.next_cursor ? `&cursor=${page.next_cursor}` : ''
  } while (after)
  return items
}

let clientCount = 0

export function newClient(name: string = randomUUID()): object {
  clientCount += 1
  return { name, tax_no: makeTaxNo(clientCount) }
}

export interface Office {
  email: string
  token: string
  clientIds: Array<string>
}

/** A registered owner with three clients. */
export async function openOffice(origin: string): Promise<Office> {
  const email = newAddress()
  const { token } = await must(origin, {
    line: 'POST /auth/register',
    body: { office_name: 'Yılmaz Mali Müşavirlik', email, password: PASSWORD },
  })
  const clientIds = []
  for (const name of ['Işık Gıda', 'Kaya Tekstil', 'Öz Nakliyat']) {
    const body = newClient(name)
    clientIds.push(
      (await must(origin, { line: 'POST /clients', token, body })).id,
    )
  }
  return { email, token, clientIds }
}
