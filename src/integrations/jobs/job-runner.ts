import { sql } from 'drizzle-orm'
import { OFFICE_ZONE } from '@portal/domain/days'
import { connectionOf } from '#/db/connection'
import { inSystemTransaction } from '#/db/transaction'
import { RETRIES, createBoss } from './boss'
import type { Database } from '#/db/database'
import type { Scopes } from '#/db/scopes'
import type { Services } from '../services'
import type { Job, Jobs } from './job'

/** Scheduled runs carry neither. */
interface Envelope {
  officeId?: string
  data?: unknown
}

export interface JobRunner extends Jobs {
  /** Creates the queues. Jobs can be added from then on. */
  prepare: () => Promise<void>
  startWorking: () => Promise<void>
  /** Runs what is queued, and what that queues, without waiting for a poll. */
  runQueued: () => Promise<void>
  /** Runs a scheduled job now. */
  runScheduled: (job: Pick<Job, 'name'>) => Promise<void>
  stop: () => Promise<void>
}

const BATCH_SIZE = 20
const DAILY = /^\d+ \d+ \* \* \*$/
const CATCH_UP_SECONDS = 600

// The application role adds jobs but cannot read them back.
const GRANTS = `
  grant usage on schema pgboss to portal_app;
  grant select on pgboss.queue to portal_app;
  grant insert, select (id) on pgboss.job to portal_app`

const RESUME_INTERRUPTED = `
  update pgboss.job set state = 'retry' where state = 'active' and policy = 'standard'`

export function createJobRunner(
  database: Database,
  scopes: Scopes,
  jobs: Array<Job>,
  services: () => Services,
): JobRunner {
  const boss = createBoss(database)
  const report = (err: unknown, job?: string): void =>
    services().log.error({ err, job }, 'A background job failed.')
  boss.on('error', report)

  /** One office's failure does not keep the others waiting. */
  async function perform(job: Job, envelope: Envelope | null): Promise<void> {
    const officeIds = envelope?.officeId
      ? [envelope.officeId]
      : await scopes.officeIds()
    const failures: Array<unknown> = []
    for (const officeId of officeIds) {
      await job
        .run(
          {
            officeId,
            inScope: (work) => scopes.asOffice(officeId, work),
            services: services(),
          },
          envelope?.data as never,
        )
        .catch((error: unknown) => failures.push(error))
    }
    if (failures.length > 0) throw failures[0]
  }

  async function listenFor(job: Job): Promise<void> {
    await boss.work<Envelope | null>(
      job.name,
      { batchSize: BATCH_SIZE, pollingIntervalSeconds: job.cron ? 20 : 1 },
      async (batch) => {
        for (const { id, data } of batch) {
          await perform(job, data).catch((error: unknown) => {
            report(error, job.name)
            return boss.fail(job.name, id)
          })
        }
      },
    )
  }

  async function runQueued(): Promise<void> {
    let ran = 0
    for (const job of jobs) {
      for (const { id, data } of await boss.fetch<Envelope>(job.name, {
        batchSize: BATCH_SIZE,
      })) {
        await perform(job, data)
        await boss.complete(job.name, id)
        ran += 1
      }
    }
    if (ran > 0) await runQueued()
  }

  async function createQueues(): Promise<void> {
    await boss.start()
    await database.pool.query(GRANTS)
    const known = new Set((await boss.getQueues()).map(({ name }) => name))
    for (const { name, cron } of jobs) {
      if (known.has(name)) continue
      // Runs missed during downtime collapse into one.
      const policy = cron ? 'short' : 'standard'
      await boss.createQueue(name, { name, policy, ...RETRIES })
    }
  }

  return {
    // Servers that start together would deadlock over the same new queue.
    prepare: () =>
      database.embedded
        ? createQueues()
        : inSystemTransaction(database, async (db) => {
            await db.execute(
              sql`select pg_advisory_xact_lock(hashtext('queues'))`,
            )
            await createQueues()
          }),

    async startWorking() {
      // No other process has the embedded database, so a running job is one that a crash cut off.
      if (database.embedded) await database.pool.query(RESUME_INTERRUPTED)
      for (const job of jobs) {
        if (job.cron) {
          await boss.schedule(job.name, job.cron, {}, { tz: OFFICE_ZONE })
        }
        // An office's computer may be switched off at that hour every day.
        if (DAILY.test(job.cron ?? '')) {
          await boss.send(job.name, {}, { startAfter: CATCH_UP_SECONDS })
        }
        await listenFor(job)
      }
    },

    async add(scope, job, data, { delaySeconds } = {}) {
      const envelope: Envelope = { officeId: scope.caller.office_id, data }
      await boss.send(job.name, envelope, {
        startAfter: delaySeconds,
        db: {
          executeSql: (text, values) =>
            connectionOf(scope.db).query({ name: 'add_job', text }, values),
        },
      })
    },

    runQueued,
    async runScheduled({ name }) {
      const job = jobs.find((known) => known.name === name)
      if (!job) throw new Error(`No feature lists the job ${name}.`)
      await perform(job, null)
    },
    stop: () => boss.stop({ timeout: 10_000 }),
  }
}
