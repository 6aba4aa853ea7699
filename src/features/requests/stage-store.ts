import { sql } from 'drizzle-orm'
import { fewClientsOf } from '#/db/few-clients'
import { arrayOf } from '#/db/queries'
import type { RequestStage } from '@portal/domain/collection'
import type { Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

/** The clients with a request of these periods at one of these stages, where they are few. */
export function fewClientsAt(
  scope: Scope,
  stages: ReadonlyArray<RequestStage>,
  periods: Array<Period>,
): Promise<Array<string> | undefined> {
  return fewClientsOf(
    scope,
    sql`document_requests
      where period = any(${arrayOf(periods, 'text')}) and stage = any(${arrayOf(stages, 'text')})`,
  )
}
