import { createHash } from 'node:crypto'
import { and, eq, lt, sql } from 'drizzle-orm'
import { subDays } from 'date-fns/subDays'
import { forbidden } from '@portal/contract/common-refusals'
import { isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { storedReplies } from '#/db/schema/stored-replies'
import type { FastifyRequest } from 'fastify'
import type { UserScope } from '#/db/scope'
import type { Job } from '../jobs/job'
import type { Secrets } from '../secrets/secrets'

const KEPT_DAYS = 30
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi

function idsIn(...texts: Array<string | undefined>): Array<string> {
  return [...new Set(texts.flatMap((text) => text?.match(UUID) ?? []))]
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
    db.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${fingerprint}, 0))`,
    ),
    db
      .select()
      .from(storedReplies)
      .where(
        and(
          eq(storedReplies.user_id, caller.user_id),
          eq(storedReplies.fingerprint, fingerprint),
        ),
      ),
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
    created_at: scope.now.toISOString(),
  })
  return result
}

export const forgetOldReplies: Job = {
  name: 'forget-old-replies',
  cron: '20 3 * * *',
  run: ({ inScope }) =>
    inScope(({ db, now }) =>
      db
        .delete(storedReplies)
        .where(
          lt(storedReplies.created_at, subDays(now, KEPT_DAYS).toISOString()),
        ),
    ),
}
