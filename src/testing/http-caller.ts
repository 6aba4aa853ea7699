import type { FastifyInstance, InjectOptions } from 'fastify'

export interface TestReply {
  status: number
  /** Parsed, when the reply is JSON. */
  body: any
  bytes: Buffer
  headers: Record<string, unknown>
}

type HeaderMap = Record<string, string>
/** The body is JSON, or multipart when it is a FormData. */
type Send = (
  url: string,
  body?: unknown,
  headers?: HeaderMap,
) => Promise<TestReply>

export interface HttpCaller {
  get: (url: string, headers?: HeaderMap) => Promise<TestReply>
  post: Send
  put: Send
  patch: Send
  delete: Send
}

export function callerFor(http: FastifyInstance, token?: string): HttpCaller {
  const sender =
    (method: InjectOptions['method']): Send =>
    async (url, body, headers) => {
      const reply = await http.inject({
        method,
        url,
        payload: body as InjectOptions['payload'],
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      })
      const isJson = String(reply.headers['content-type']).includes('json')
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : undefined,
        bytes: reply.rawPayload,
        headers: reply.headers,
      }
    }
  return {
    get: (url, headers) => sender('GET')(url, undefined, headers),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  }
}

/** A multipart body. A file is `[name, bytes, type?]`. */
export function formOf(
  fields: Record<string, string | undefined>,
  ...files: Array<[name: string, bytes: Uint8Array | string, type?: string]>
): FormData {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value)
  }
  for (const [name, bytes, type] of files) {
    form.append('file', new Blob([bytes], { type }), name)
  }
  return form
}
