import { allClientsNeedsOwner } from '@portal/contract/standing-requests'
import { dayInPeriod, periodOf } from '@portal/domain/days'
import {
  firstSendDay,
  owedSendings,
  sendDayAfter,
  sendingOf,
} from '@portal/domain/standing-schedule'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { sendBatch } from '../requests/batch-service'
import * as store from './standing-store'
import type {
  StandingFields,
  StandingRequest,
} from '@portal/contract/standing-requests'
import type { Day } from '@portal/domain/days'
import type { Sending } from '@portal/domain/standing-schedule'
import type { Scope } from '#/db/scope'
import type { StandingRow } from './standing-store'

async function send(
  scope: Scope,
  row: StandingRow,
  sending: Sending,
): Promise<void> {
  const asks = await store.stillToAsk(scope, row, sending.period)
  if (asks.length === 0) return
  const { id: standing_id, categories, note } = row
  await sendBatch(scope, { ...sending, standing_id, categories, note }, asks)
}

export async function sendDueStanding(scope: Scope): Promise<void> {
  for (const row of await store.lockDue(scope)) {
    const { sendings, next } = owedSendings(row, row.next_send_on, scope.today)
    for (const sending of sendings) await send(scope, row, sending)
    await store.changeStanding(scope, row.id, { next_send_on: next })
  }
}

async function checkedClientIds(
  scope: Scope,
  { all_clients, client_ids }: StandingFields,
): Promise<Array<string>> {
  if (all_clients && scope.caller.role === 'staff') throw allClientsNeedsOwner()
  await requireClients(scope, client_ids)
  return all_clients ? [] : client_ids
}

export async function createStanding(
  scope: Scope,
  fields: StandingFields,
): Promise<StandingRequest> {
  const { client_ids: _, send_now, ...rule } = fields
  const { today } = scope
  const clientIds = await checkedClientIds(scope, fields)
  const first = firstSendDay(rule, today)
  const sendsNow = rule.active && (send_now || first === today)
  const row = await store.insertStanding(scope, {
    ...rule,
    next_send_on: sendsNow ? sendDayAfter(rule, today) : first,
    created_by: scope.caller.user_id,
    created_at: scope.now.toISOString(),
  })
  await store.replaceClients(scope, row.id, clientIds)
  await audit(scope, 'create', 'standing_request', row)
  if (sendsNow) await send(scope, row, sendingOf(rule, periodOf(today), today))
  return store.readStanding(scope, row.id)
}

/** A new day neither skips nor repeats a month. Months spent paused are not made up. */
function nextAfterChange(
  before: StandingRow,
  rule: StandingFields,
  today: Day,
): Day {
  const planned = dayInPeriod(periodOf(before.next_send_on), rule.send_day)
  const resumed = firstSendDay(rule, today)
  return before.active || planned > resumed ? planned : resumed
}

export async function replaceStanding(
  scope: Scope,
  id: string,
  fields: StandingFields,
): Promise<StandingRequest> {
  const { client_ids: _, send_now: __, ...rule } = fields
  const before = await store.lockStanding(scope, id)
  await store.replaceClients(scope, id, await checkedClientIds(scope, fields))
  await store.changeStanding(scope, id, {
    ...rule,
    next_send_on: nextAfterChange(before, fields, scope.today),
  })
  await audit(scope, 'update', 'standing_request', before)
  return store.readStanding(scope, id)
}

export async function deleteStanding(scope: Scope, id: string): Promise<void> {
  const row = await store.lockStanding(scope, id)
  await store.removeStanding(scope, id)
  await audit(scope, 'delete', 'standing_request', row)
}
