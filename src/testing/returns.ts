import { buffer } from 'node:stream/consumers'
import { ZipFile } from 'yazl'
import { makeReturnPdf, makeSlipPdf } from '#/demo/papers/return-papers'
import { formOf } from './http-caller'
import type { ReviewItem } from '@portal/contract/return-import'
import type { TableRow } from '@portal/contract/return-table'
import type { Cell } from '@portal/contract/returns'
import type { MadeUpFiling } from '#/demo/papers/return-papers'
import type { TestClient } from './builders'
import type { HttpCaller, TestReply } from './http-caller'

type NamedPdf = [name: string, bytes: Uint8Array | string]

/** A client's row of the table, by period. */
export async function cellsOf(
  user: HttpCaller,
  client: { id: string },
  year: number,
  type = 'vat',
): Promise<Record<string, Cell>> {
  const { body } = await user.get(
    `/returns?type=${type}&year=${year}&client_id=${client.id}`,
  )
  const [row] = body.items as Array<TableRow>
  return Object.fromEntries(row!.cells.map((cell) => [cell.period, cell]))
}

export async function cellOf(
  user: HttpCaller,
  client: { id: string },
  period: string,
  type = 'vat',
): Promise<Cell> {
  return (await cellsOf(user, client, Number(period.slice(0, 4)), type))[
    period
  ]!
}

/** December 2026's VAT, unless told otherwise. */
function filingOf(
  client: TestClient,
  changes: Partial<MadeUpFiling>,
): MadeUpFiling {
  return {
    name: client.name,
    taxId: client.tax_no ?? client.national_id!,
    type: 'vat',
    period: '2026-12',
    filedAt: '2027-01-25',
    amount: '1250.75',
    payBy: '2027-01-28',
    ...changes,
  }
}

export async function slipOf(
  client: TestClient,
  changes: Partial<MadeUpFiling> = {},
): Promise<NamedPdf> {
  return [
    `${client.name}_THK.pdf`,
    await makeSlipPdf(filingOf(client, changes)),
  ]
}

export async function returnOf(
  client: TestClient,
  changes: Partial<MadeUpFiling> = {},
): Promise<NamedPdf> {
  return [
    `${client.name}_BYN.pdf`,
    await makeReturnPdf(filingOf(client, changes)),
  ]
}

export function zipOf(files: Array<NamedPdf>): Promise<Buffer> {
  const zip = new ZipFile()
  for (const [name, bytes] of files)
    zip.addBuffer(Buffer.from(bytes), name, { compress: false })
  zip.end()
  return buffer(zip.outputStream)
}

export async function drop(
  user: HttpCaller,
  ...files: Array<NamedPdf>
): Promise<Array<ReviewItem>> {
  return (await user.post('/returns/import', formOf({}, ...files))).body
    .items as Array<ReviewItem>
}

export function confirmDrop(
  user: HttpCaller,
  items: Array<ReviewItem>,
): Promise<TestReply> {
  return user.post('/returns/import/confirm', {
    items: items.map(({ id, return_id }) => ({ id, return_id })),
  })
}

/** The cells that a client has been told of. */
export async function toldOf(login: HttpCaller): Promise<Array<string>> {
  const items = (await login.get('/notifications')).body.items as Array<{
    kind: string
    ref_id: string
  }>
  return items
    .filter((item) => item.kind === 'return_filed')
    .map((item) => item.ref_id)
}
