import { z } from 'zod'

export const sheetFormats = ['xlsx', 'csv'] as const
export type SheetFormat = (typeof sheetFormats)[number]

export const sheetFormat = z.enum(sheetFormats).default('xlsx')

export const sheetMediaTypes: Record<SheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
}

const MEGABYTE = 1024 * 1024

export const sheetLimits = {
  bytes: 20 * MEGABYTE,
  unpackedBytes: 100 * MEGABYTE,
  rows: 20_000,
  columns: 256,
  rowCharacters: 32_767,
}
