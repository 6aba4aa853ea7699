import { Refusal } from '@portal/contract/refusal'
import { anotherReturnsPaper } from '@portal/contract/return-import'
import { notFiled } from '@portal/contract/return-marking'
import { found } from '#/db/queries'
import { holdCells } from '../returns/hold-cells'
import { readAndKeep } from './drop-service'
import { findClients } from './dropped-store'
import { checkAttachable, filePapers } from './file-papers'
import type { Cell, PaperKind } from '@portal/contract/returns'
import type { UserScope } from '#/db/scope'
import type { Services } from '#/integrations/services'
import type { StoredCell } from '../returns/stored-cell'
import type { Drop } from './drop-service'
import type { NewDroppedFile } from './dropped-store'
import type { Paper } from './reading/read-paper'
import type { NamedFile } from './unpack-zip'

async function namesAnother(
  scope: UserScope,
  cell: StoredCell,
  { taxpayer, type, period }: Paper,
): Promise<boolean> {
  if (
    (type ?? cell.type) !== cell.type ||
    (period ?? cell.period) !== cell.period
  )
    return true
  const named = taxpayer.tax_id ? [taxpayer.tax_id] : taxpayer.rivals
  if (named.length === 0) return false
  const client = found(await findClients(scope, [], [cell.client_id]))
  return !named.some((each) =>
    [client.tax_no, client.national_id].includes(each),
  )
}

async function attach(
  scope: UserScope,
  services: Services,
  cellId: string,
  file: NewDroppedFile,
  kind: PaperKind,
): Promise<{ cell: Cell; kept: boolean }> {
  const cell = found(await holdCells(scope, [{ id: cellId }]))
  if (!cell.filed_at) throw notFiled()
  checkAttachable(file)
  const paper = file.reading.kind ? file.reading : undefined
  if (paper && (await namesAnother(scope, cell, paper)))
    throw anotherReturnsPaper(file.file_name)
  const filed_at =
    paper?.filed_at && paper.filed_at <= scope.today
      ? paper.filed_at
      : cell.filed_at
  const { items } = await filePapers(scope, services, 'file', [
    { cell, file, kind: paper?.kind ?? kind, filed_at },
  ])
  return { cell: items[0] ?? cell, kept: items.length > 0 }
}

/** One PDF for one filed cell. A readable one fills in the amount, and one that names someone else is refused. */
export async function attachFile(
  drop: Drop,
  cellId: string,
  received: NamedFile,
  kind: PaperKind,
): Promise<Cell> {
  const file = await readAndKeep(drop, received)
  const removeBytes = async (): Promise<void> => {
    if (file.file_key) await drop.services.files.remove(file.file_key)
  }
  try {
    const { cell, kept } = await drop.inScope((scope) =>
      attach(scope, drop.services, cellId, file, kind),
    )
    if (!kept) await removeBytes()
    return cell
  } catch (error) {
    // After any other fault the row may have been committed, so the sweep decides.
    if (error instanceof Refusal) await removeBytes()
    throw error
  }
}
