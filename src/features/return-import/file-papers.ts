import { joinedPapers, notAPdf } from '@portal/contract/return-import'
import { fileReturnPapers } from '../documents/filing'
import { applyEdits } from '../returns/apply-edits'
import { readAttachments } from '../returns/attachment-store'
import { groupBy } from '../returns/group-by'
import type { Change } from '@portal/contract/return-marking'
import type {
  ChangeCause,
  PaperKind,
  ReturnFile,
} from '@portal/contract/returns'
import type { Day } from '@portal/domain/days'
import type { UserScope } from '#/db/scope'
import type { Services } from '#/integrations/services'
import type { StoredCell } from '../returns/stored-cell'
import type { FilingState } from '../returns/change-store'
import type { HeldCell } from '../returns/hold-cells'
import type { NewDroppedFile } from './dropped-store'

/** A stored PDF and the cell that it is for. */
interface MatchedPaper {
  cell: HeldCell
  file: NewDroppedFile
  kind: PaperKind
  filed_at: Day
}

/** What not even a person's word can put on a return. */
export function checkAttachable({
  file_key,
  file_name,
  reading,
}: NewDroppedFile): void {
  if (!file_key) throw notAPdf(file_name)
  if (!reading.kind && reading.reason === 'several_taxpayers')
    throw joinedPapers(file_name)
}

type Dated = Pick<ReturnFile, 'kind' | 'filed_at' | 'corrected'>
type Figures = Dated & Pick<FilingState, 'amount' | 'pay_by'>

function figuresOf({
  file: { reading },
  kind,
  filed_at,
}: MatchedPaper): Figures {
  const {
    corrected = false,
    amount = null,
    pay_by = null,
  } = reading.kind ? reading : {}
  return { kind, filed_at, corrected, amount, pay_by }
}

const ageOf = (paper: Dated): string => `${paper.filed_at} ${paper.corrected}`

/** The filing date is the earliest known, and the amount is the newest slip's. */
function filedState(
  cell: StoredCell,
  attached: Array<Dated>,
  added: Array<Figures>,
): FilingState {
  const papers = [...attached, ...added].sort((a, b) =>
    ageOf(a).localeCompare(ageOf(b)),
  )
  const newestSlip = papers.findLast((paper) => paper.kind === 'slip')
  const slip = added.find((paper) => paper === newestSlip)
  return {
    status: 'filed',
    filed_at:
      [cell, ...papers].flatMap((each) => each.filed_at ?? []).sort()[0] ??
      null,
    amount: slip?.amount ?? cell.amount,
    pay_by: slip?.pay_by ?? cell.pay_by,
  }
}

/** Files each cell with its papers, which join any that it has. The same bytes are never added twice. */
export async function filePapers(
  scope: UserScope,
  services: Services,
  cause: ChangeCause,
  matched: Array<MatchedPaper>,
): Promise<Change> {
  const attached = await readAttachments(
    scope,
    matched.map(({ cell }) => cell.id),
  )
  const papers = matched.filter(
    ({ cell, file }) =>
      !attached.get(cell.id)?.some((each) => each.sha256 === file.sha256),
  )
  const documentIds = await fileReturnPapers(
    scope,
    services,
    papers.map(({ cell, file }) => ({
      ...file,
      client_id: cell.client_id,
      period: cell.period,
      file_key: file.file_key!,
    })),
  )
  const recorded = papers.map((paper, index) => ({
    ...figuresOf(paper),
    cell: paper.cell,
    document_id: documentIds[index]!,
    client_id: paper.cell.client_id,
    return_id: paper.cell.id,
  }))
  const edits = [...groupBy(recorded, (paper) => paper.return_id).values()].map(
    (added) => {
      const { cell } = added[0]!
      return {
        cell,
        added,
        next: filedState(cell, attached.get(cell.id) ?? [], added),
      }
    },
  )
  return applyEdits(scope, cause, edits)
}
