import { createHash } from 'node:crypto'
import { and, eq, lt, sql } from 'drizzle-orm'
import { subDays } from 'date-fns/subDays'
import { forbidden } from '@portal/contract/common-refusals'
import { isAnyId, waitForTurn } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { storedReplies } from '#/db/schema/stored-replies'
import type { SQL } from 'drizzle-orm'
import type { FastifyRequest } from 'fastify'
import type { Scope, UserScope } from '#/db/scope'
import type { Job } from '../jobs/job'
import type { Secrets } from '../secrets/secrets'

const KEPT_DAYS = 30
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi
const EXPIRY = /"expires_at":"([^"]+)"/
const CODE = /"(code|link)":"[^"]*"/g

function idsIn(...texts: Array<string | undefined>): Array<string> {
  return [...new Set(texts.flatMap((text) => text?.match(UUID) ?? []))]
}

function isReply(userId: string, fingerprint: string): SQL | undefined {
  return and(
    eq(storedReplies.user_id, userId),
    eq(storedReplies.fingerprint, fingerprint),
  )
}

/** Runs a POST's work once for its Idempotency-Key; a repeat gets the first result. */
export async function runOnce<T>(
  scope: UserScope,
  request: FastifyRequest,
  secrets: Secrets,
  work: () => Promise<T>,
): Promise<T> {
  const key = request.headers['idempotency-key']
  if (!key || request.method !== 'POST') return work()

  const { db, caller } = scope
  const fingerprint = createHash('sha256')
    .update(
      JSON.stringify([caller.user_id, caller.client_id, request.url, key]),
    )
    .digest('base64url')

  // A repeat that overtakes the first call waits here for its commit.
  const [, [first]] = await Promise.all([
    waitForTurn(db, fingerprint),
    db.select().from(storedReplies).where(isReply(caller.user_id, fingerprint)),
  ])
  if (first) {
    const reached = await db.$count(
      clients,
      isAnyId(clients.id, first.client_ids),
    )
    if (reached < first.client_ids.length) throw forbidden()
    return (JSON.parse(secrets.unseal(first.sealed_reply)) as { result: T })
      .result
  }

  const result = await work()
  const json = JSON.stringify({ result })
  const named = idsIn(request.url, JSON.stringify(request.body), json)
  await db.insert(storedReplies).values({
    user_id: caller.user_id,
    fingerprint,
    sealed_reply: secrets.seal(json),
    client_ids: sql`array(select id from clients where ${isAnyId(sql`id`, named)})`,
    code_expires_at: EXPIRY.exec(json)?.[1],
    created_at: scope.now.toISOString(),
  })
  return result
}

/** The rest of the reply stays, so that a repeat still creates nothing. */
async function blankExpiredCodes(
  { db, now }: Scope,
  secrets: Secrets,
): Promise<void> {
  const expired = lt(storedReplies.code_expires_at, now.toISOString())
  for (const row of await db.select().from(storedReplies).where(expired)) {
    const json = secrets.unseal(row.sealed_reply).replace(CODE, '"$1":""')
    await db
      .update(storedReplies)
      .set({ sealed_reply: secrets.seal(json), code_expires_at: null })
      .where(isReply(row.user_id, row.fingerprint))
  }
}

export const forgetOldReplies: Job = {
  name: 'forget-old-replies',
  cron: '20 3 * * *',
  async run({ inScope, services }) {
    await inScope(({ db, now }) =>
      db
        .delete(storedReplies)
        .where(
          lt(storedReplies.created_at, subDays(now, KEPT_DAYS).toISOString()),
        ),
    )
    await inScope((scope) => blankExpiredCodes(scope, services.secrets))
  },
}
