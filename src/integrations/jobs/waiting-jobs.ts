import { sql } from 'drizzle-orm'
import { RETRIES, createBoss } from './boss'
import type { Db } from '#/db/connection'
import type { Database } from '#/db/database'

export type WaitingJob = {
  name: string
  data: Record<string, unknown>
  startAfter: string
}

/** The offices' queued work. Scheduled runs come round again by themselves. */
export async function listWaitingJobs(db: Db): Promise<Array<WaitingJob>> {
  if ((await db.$count(sql`pg_namespace`, sql`nspname = 'pgboss'`)) === 0) {
    return []
  }
  const { rows } = await db.execute<WaitingJob>(sql`
    select name, data, to_json(start_after) as "startAfter" from pgboss.job
    where state < 'completed' and data ? 'officeId'`)
  return rows
}

export async function queueAgain(
  database: Database,
  jobs: Array<WaitingJob>,
): Promise<void> {
  if (jobs.length === 0) return
  const boss = await createBoss(database)
    .on('error', () => undefined)
    .start()
  for (const name of new Set(jobs.map((job) => job.name))) {
    await boss.createQueue(name, { name, ...RETRIES })
  }
  await boss.insert(
    jobs.map((job) => ({ ...job, startAfter: new Date(job.startAfter) })),
  )
  await boss.stop({ graceful: false })
}
