import { randomUUID } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import yauzl from 'yauzl'
import { formOf } from '../http-caller'
import type { Role } from '@portal/contract/enums'
import type { HttpCaller, TestReply } from '../http-caller'
import type { Call, CallOptions } from './cases'

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

interface Request extends CallOptions {
  line: string
  body?: object
}

export function toRequest(call: Call): Request {
  if (typeof call === 'string') return { line: call }
  const [line, body, options] = call
  return { line, body, ...options }
}

/** `GET /tasks/{}`, from a request line or from the OpenAPI document's path. */
export function routeOf(line: string): string {
  return line
    .replace(/\?.*/, '')
    .replace(UUID, '{}')
    .replace(/\{\w+\}/g, '{}')
}

interface OpenApi {
  paths: Record<string, Record<string, { description: string }>>
}

/** Each route with the roles that it takes; a public one takes `anyone`. */
export function routesIn({
  paths,
}: OpenApi): Map<string, Array<Role | 'anyone'>> {
  return new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { description }]) => [
        routeOf(`${method.toUpperCase()} ${path}`),
        description.match(/owner|staff|client|anyone/g) as Array<Role>,
      ]),
    ),
  )
}

export function send(
  caller: HttpCaller,
  { line, body, file }: Request,
): Promise<TestReply> {
  const [verb = '', url = ''] = line.split(' ')
  const method = verb.toLowerCase() as keyof HttpCaller
  if (method === 'get') return caller.get(url)
  return caller[method](url, file ? formOf({ ...body }, file) : body)
}

const textOf = ({ line, body }: Request): string =>
  JSON.stringify({ line, body })

export function idsIn(request: Request): Array<string> {
  return textOf(request).match(UUID) ?? []
}

/** The same request with unknown ids in place of these. */
export function withUnknown(request: Request, ids: Set<string>): Request {
  const text = textOf(request).replace(UUID, (id) =>
    ids.has(id) ? randomUUID() : id,
  )
  return { ...request, ...JSON.parse(text) }
}

/** One's own request with a single id of the other's: in its place and, in a list, beside it. */
export function crossings(own: Request, other: Request): Array<Request> {
  const text = textOf(own)
  const foreign = idsIn(other)
  return [...text.matchAll(UUID)].flatMap(({ 0: id, index }, position) => {
    const inList = /[[,]"$/.test(text.slice(0, index))
    const swaps = [foreign[position], inList && `${id}","${foreign[position]}`]
    return swaps.filter(Boolean).map((swap) => ({
      ...own,
      ...JSON.parse(
        text.slice(0, index) + swap + text.slice(index + id.length),
      ),
    }))
  })
}

/** All that a reply says, with ZIP and xlsx files unpacked. */
export async function contentOf(bytes: Buffer): Promise<string> {
  if (bytes.subarray(0, 4).toString() !== 'PK\x03\x04') return bytes.toString()
  const zip = await yauzl.fromBufferPromise(bytes)
  let content = ''
  for await (const entry of zip.eachEntry()) {
    const inner = await buffer(await zip.openReadStreamPromise(entry))
    content += `${entry.fileName}\n${await contentOf(inner)}\n`
  }
  return content
}
