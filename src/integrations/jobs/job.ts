import type { InScope, Scope } from '#/db/scope'
import type { Services } from '../services'

/** A job may run twice, after a crash or on two servers, so its work must bear repeating. */
export interface Job<TData = never> {
  name: string
  /** In Istanbul time. A job with a schedule runs once for each office. */
  cron?: string
  run: (context: JobContext, data: TData) => Promise<unknown>
}

export interface JobContext {
  officeId: string
  /** Opens a short transaction for the job's office. */
  inScope: InScope
  services: Services
}

export interface Jobs {
  /** Queued in the caller's transaction, so a rollback takes the job back. */
  add: <TData>(
    scope: Scope,
    job: Job<TData>,
    data: TData,
    options?: { delaySeconds?: number },
  ) => Promise<void>
}
