import { sheetMediaTypes } from '@portal/contract/sheets'
import { sendFile } from '../http/send-file'
import { defineWorker } from '../workers/workers'
import type { FastifyReply } from 'fastify'
import type { SheetFormat } from '@portal/contract/sheets'
import type * as worker from './workbook.worker'
import type { Table } from './write-sheet'

const inWorker = defineWorker<typeof worker>({
  name: 'workbook',
  beside: import.meta.url,
})

/** A spreadsheet file, written off the request thread. */
export function writeWorkbook(
  table: Table,
  format: SheetFormat = 'xlsx',
): Promise<Uint8Array> {
  return inWorker('write', { table, format })
}

/** The file is named after its tab, unless told otherwise. */
export async function sendWorkbook(
  reply: FastifyReply,
  table: Table,
  {
    name = table.name,
    format = 'xlsx',
  }: { name?: string; format?: SheetFormat } = {},
): Promise<FastifyReply> {
  return sendFile(reply, {
    body: await writeWorkbook(table, format),
    type: sheetMediaTypes[format],
    name: `${name}.${format}`,
  })
}
