import contentDisposition from 'content-disposition'
import type { Readable } from 'node:stream'
import type { FastifyReply } from 'fastify'

export interface FileReply {
  body: Readable | Uint8Array
  type: string
  /** What it is saved as. Without a name it is for showing only. */
  name?: string
  /** Of a stream, where it is known. */
  size?: number
}

/** For programs that do not read the header's UTF-8 form. */
function asciiName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replaceAll('ı', 'i')
    .replace(/[^\x20-\x7e]/g, '_')
}

/** Sends a file that no cache keeps and no browser takes for a page. Return the result from the handler. */
export function sendFile(
  reply: FastifyReply,
  { body, type, name, size }: FileReply,
): FastifyReply {
  reply.type(type).headers({
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  })
  if (name !== undefined) {
    const header = contentDisposition(name, { fallback: asciiName(name) })
    reply.header('content-disposition', header)
  }
  if (size !== undefined) reply.header('content-length', size)
  return reply.send(body)
}
