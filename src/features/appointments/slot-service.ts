import {
  slotInPast,
  slotInUse,
  slotOverlaps,
} from '@portal/contract/appointments'
import { audit } from '../audit/audit-log'
import * as store from './slot-store'
import type {
  Slot,
  SlotFields,
  SlotFilter,
} from '@portal/contract/appointments'
import type { Page } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

export function hasStarted(scope: Scope, startsAt: string): boolean {
  return new Date(startsAt) <= scope.now
}

export function listSlots(
  scope: Scope,
  filter: SlotFilter,
): Promise<Page<Slot>> {
  if (scope.caller.role !== 'client') return store.pageSlots(scope, filter)
  const from =
    filter.from && !hasStarted(scope, filter.from)
      ? filter.from
      : scope.now.toISOString()
  return store.pageSlots(scope, { ...filter, from, state: 'open' })
}

export async function openSlot(
  scope: Scope,
  fields: SlotFields,
): Promise<Slot> {
  if (hasStarted(scope, fields.starts_at)) throw slotInPast().at('starts_at')
  if (!(await store.isFree(scope, fields))) throw slotOverlaps().at('starts_at')
  const slot = await store.insertSlot(scope, fields)
  await audit(scope, 'create', 'slot', slot)
  return slot
}

export async function removeSlot(scope: Scope, id: string): Promise<void> {
  const slot = await store.readSlot(scope, id)
  if (!(await store.deleteOpenSlot(scope, id))) throw slotInUse()
  await audit(scope, 'delete', 'slot', slot)
}
