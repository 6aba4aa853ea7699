import { z } from 'zod'
import { categories } from '@portal/contract/enums'
import { period } from '@portal/contract/fields'
import { taxTypes } from '@portal/domain/return-periods'
import type { AuditEvent } from '@portal/contract/audit'

const outcomes = [
  'name',
  'password',
  'reset_code',
  'kept',
  'assigned',
  'unassigned',
  'deactivated',
  'reactivated',
  'owner',
  'accepted',
  'rejected',
  'approved',
  'cancelled',
  'open',
  'fulfilled',
  'done',
  'moved',
  'restored',
  'erased',
] as const

const known = z.object({
  type: z.enum(taxTypes).optional().catch(undefined),
  category: z.enum(categories).optional().catch(undefined),
  period: period.optional().catch(undefined),
  file_name: z.string().optional().catch(undefined),
})

type EventFacts = z.output<typeof known> & {
  outcome?: (typeof outcomes)[number]
}

/** What the screen has words for, among an event's free-form details. */
export function factsOf({
  action,
  detail,
}: Pick<AuditEvent, 'action' | 'detail'>): EventFacts {
  const given = detail ?? {}
  const named = given.change ?? given.review ?? given.status
  // An export's details are its filter, not what became of the rows.
  const outcome =
    action === 'export'
      ? undefined
      : outcomes.find((each) => each === named || given[each] === true)
  return { ...known.parse(given), outcome }
}
