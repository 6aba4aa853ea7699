import { formOf } from './http-caller'
import type { Client } from '@portal/contract/clients'
import type { HttpCaller, TestReply } from './http-caller'

/** Imports a file, or the lines of a CSV file. */
export function sendList(
  caller: HttpCaller,
  file: Uint8Array | Array<string>,
  { dry_run = 'false', ...fields }: Record<string, string> = {},
): Promise<TestReply> {
  const bytes = Array.isArray(file) ? file.join('\r\n') : file
  return caller.post(
    `/clients/import?dry_run=${dry_run}`,
    formOf(fields, ['liste', bytes]),
  )
}

/** The caller's clients, each in full. */
export async function registerOf(caller: HttpCaller): Promise<Array<Client>> {
  const { body } = await caller.get('/clients')
  return Promise.all(
    body.items.map(
      async ({ id }: Client) => (await caller.get(`/clients/${id}`)).body,
    ),
  )
}
