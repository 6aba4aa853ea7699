import { createHash, randomBytes } from 'node:crypto'
import { addMinutes } from 'date-fns/addMinutes'
import { eq, lt } from 'drizzle-orm'
import { ticketUsed } from '@portal/contract/downloads'
import { id } from '@portal/contract/fields'
import { downloadTickets } from '#/db/schema/download-tickets'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { UserScope } from '#/db/scope'
import type { Scopes } from '#/db/scopes'
import type { Job } from '../jobs/job'
import type { Secrets } from '../secrets/secrets'

// A browser streams a download to disk only by visiting its address, and a
// visit carries no token. A ticket lends the token to one visit.

const PARAMETER = 'ticket'

interface TicketedCall {
  address: string
  headers: { authorization?: string; 'accept-language'?: string }
}

const hashOf = (ticket: string): string =>
  createHash('sha256').update(ticket).digest('base64url')

/** One spelling of an address, with this ticket or with none. */
function addressOf(path: string, ticket?: string): string {
  const { pathname, searchParams } = new URL(`http://server${path}`)
  searchParams.delete(PARAMETER)
  if (ticket) searchParams.set(PARAMETER, ticket)
  return `${pathname}?${searchParams}`
}

export async function issueTicket(
  { db, caller, now }: UserScope,
  secrets: Secrets,
  { headers }: FastifyRequest,
  path: string,
): Promise<{ path: string; expires_at: string }> {
  const ticket = `${caller.office_id}.${randomBytes(32).toString('base64url')}`
  const call: TicketedCall = {
    address: addressOf(path),
    headers: {
      authorization: headers.authorization,
      'accept-language': headers['accept-language'],
    },
  }
  const expires_at = addMinutes(now, 1).toISOString()
  await db.insert(downloadTickets).values({
    ticket_hash: hashOf(ticket),
    user_id: caller.user_id,
    sealed_call: secrets.seal(JSON.stringify(call)),
    expires_at,
  })
  return { path: addressOf(path, ticket), expires_at }
}

/** Lets a GET carry a ticket in place of the token. The route checks the token as always. */
export function acceptTickets(
  http: FastifyInstance,
  scopes: Scopes,
  secrets: Secrets,
): void {
  async function redeem(
    request: FastifyRequest,
    ticket: string,
  ): Promise<void> {
    const officeId = id.safeParse(ticket.split('.')[0]).data
    if (!officeId) throw ticketUsed()
    const sealed = await scopes.asOffice(officeId, async ({ db, now }) => {
      const [row] = await db
        .delete(downloadTickets)
        .where(eq(downloadTickets.ticket_hash, hashOf(ticket)))
        .returning()
      return row && new Date(row.expires_at) > now ? row.sealed_call : undefined
    })
    if (!sealed) throw ticketUsed()
    const call = JSON.parse(secrets.unseal(sealed)) as TicketedCall
    if (call.address !== addressOf(request.url)) throw ticketUsed()
    Object.assign(request.raw.headers, call.headers)
  }

  http.addHook('onRequest', (request, _reply, done) => {
    const ticket = (request.query as Record<string, unknown>)[PARAMETER]
    if (request.method !== 'GET' || typeof ticket !== 'string') return done()
    redeem(request, ticket).then(() => done(), done)
  })
}

export const forgetOldTickets: Job = {
  name: 'forget-old-tickets',
  cron: '25 3 * * *',
  run: ({ inScope }) =>
    inScope(({ db, now }) =>
      db
        .delete(downloadTickets)
        .where(lt(downloadTickets.expires_at, now.toISOString())),
    ),
}
