import { existsSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { formOf } from './http-caller'
import type { HttpCaller, TestReply } from './http-caller'

const samples = fileURLToPath(
  new URL('../../../shared/samples/formats/', import.meta.url),
)

/** Real phone photos and odd PDFs, which are not ours to publish. Tests that need them skip without. */
export const hasSampleFormats = existsSync(samples)
export const samplePath = (name: string): string => samples + name
export const sampleBytes = (name: string): Buffer =>
  readFileSync(samplePath(name))

let uploads = 0

/** Uploads an invoice. Without `bytes` it is a PDF by its header only, and unlike any other. */
export function upload(
  user: HttpCaller,
  {
    name = 'fatura.pdf',
    bytes = Buffer.from(`%PDF-1.7\n% ${(uploads += 1)}\n`),
    headers,
    ...fields
  }: {
    name?: string
    bytes?: Uint8Array
    headers?: Record<string, string>
    category?: string
    client_id?: string
    request_id?: string
    period?: string
  } = {},
): Promise<TestReply> {
  const form = formOf({ category: 'invoice', ...fields }, [name, bytes])
  return user.post('/documents', form, headers)
}
