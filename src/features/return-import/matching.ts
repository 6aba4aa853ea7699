import { cellIdOf } from '../returns/cell-id'
import { theOnly } from './reading/tokens'
import type { Doubt, ReviewItem } from '@portal/contract/return-import'
import type { Day } from '@portal/domain/days'
import type { Attachment } from '../returns/attachment-store'
import type { StoredCell } from '../returns/stored-cell'
import type { DroppedFile, KnownClient } from './dropped-store'
import type { Paper } from './reading/read-paper'

/** The caller's clients, by id and by each of their numbers. */
export type Register = Map<string, KnownClient>

export function numbersOf({ reading }: DroppedFile): Array<string> {
  if (!reading.kind) return []
  const { tax_id, rivals } = reading.taxpayer
  return tax_id ? [tax_id, ...rivals] : rivals
}

function doubtAboutClient(
  { taxpayer }: Paper,
  clients: Array<KnownClient>,
  register: Register,
): Doubt | null {
  if (clients.length === 0) return 'no_client'
  if (clients.length > 1) return 'two_clients'
  return taxpayer.maybePreparer && !register.has(taxpayer.tax_id ?? '')
    ? 'maybe_preparer'
    : null
}

/** Which cell a file names, from its text and any choice that a person made. */
export function propose(file: DroppedFile, register: Register): ReviewItem {
  const { id, file_name, reading, choice } = file
  const paper = reading.kind ? reading : undefined
  const chosen = choice && register.get(choice.client_id)
  const named = numbersOf(file).filter((number) => register.has(number))
  const clients = chosen
    ? [chosen]
    : [...new Set(named.map((number) => register.get(number)!))]
  const {
    kind = null,
    type = null,
    period = null,
    filed_at = null,
  } = (chosen ? choice : paper) ?? {}
  const item = {
    id,
    file_name,
    kind,
    type,
    period,
    filed_at,
    tax_id:
      paper?.taxpayer.tax_id ??
      (paper?.taxpayer.maybePreparer ? null : theOnly(named)),
    amount: paper?.amount ?? null,
    corrected: paper?.corrected ?? false,
    clients: clients.map((client) => ({ id: client.id, name: client.name })),
    return_id: null,
  }
  if (!chosen) {
    if (!reading.kind)
      return { ...item, state: 'set_aside', reason: reading.reason }
    const reason = doubtAboutClient(reading, clients, register)
    if (reason) return { ...item, state: 'doubtful', reason }
  }
  if (!type || !period)
    return { ...item, state: 'doubtful', reason: 'incomplete' }
  return {
    ...item,
    state: 'sure',
    reason: null,
    return_id: cellIdOf({ client_id: clients[0]!.id, type, period }),
  }
}

interface Surroundings {
  cell: StoredCell
  attached: Array<Attachment>
  /** Every file of the review that names this cell, this one included. */
  proposed: Array<ReviewItem>
  today: Day
}

/** Checks a proposal against its cell. A person's choice settles whatever is only unusual. */
export function judge(
  file: DroppedFile,
  proposal: ReviewItem,
  { cell, attached, proposed, today }: Surroundings,
): ReviewItem {
  const follows = attached.some(
    ({ kind, filed_at }) =>
      kind === proposal.kind && (filed_at ?? '') < (proposal.filed_at ?? ''),
  )
  const item = { ...proposal, corrected: proposal.corrected || follows }
  const doubt = (reason: Doubt): ReviewItem => ({
    ...item,
    state: 'doubtful',
    reason,
  })
  if (attached.some((each) => each.sha256 === file.sha256))
    return { ...item, state: 'attached' }
  if (!cell.tracked) return { ...doubt('not_tracked'), return_id: null }
  if (!item.filed_at || item.filed_at > today) return doubt('no_date')
  if (file.choice) return item
  if (cell.status === 'n_a') return doubt('not_applicable')
  const contradicts = (other: ReviewItem): boolean =>
    other.kind === 'slip' &&
    other.filed_at === item.filed_at &&
    other.corrected === item.corrected &&
    other.amount !== item.amount
  return item.kind === 'slip' && proposed.some(contradicts)
    ? doubt('two_slips')
    : item
}
