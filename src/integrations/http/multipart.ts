import {
  unreadableRequest,
  wrongBodyType,
} from '@portal/contract/common-refusals'
import { parseOrRefuse } from '@portal/contract/issues'
import {
  fileEmpty,
  fileMissing,
  fileTooLarge,
  filesTooLarge,
  tooManyFiles,
} from '@portal/contract/upload-refusals'
import { cleanFileName } from '@portal/domain/file-names'
import { HEAD_BYTES } from '../media/file-kind'
import type { IncomingMessage } from 'node:http'
import type { Multipart, MultipartFile } from '@fastify/multipart'
import type { FastifyRequest } from 'fastify'
import type { z } from 'zod'
import type { FileStore, StagedFile } from '../files/file-store'

export interface ReceivedFile extends StagedFile {
  /** Cleaned: safe to show and to store. */
  name: string
  /** The first bytes, for `detectKind`. */
  head: Buffer
  /** Throws if the sender has given up. They will send again, so slow work can be skipped. */
  checkAwaited: () => void
}

interface FileRules<TForm> {
  store: FileStore
  /** The route's `form`. An empty field counts as absent. */
  form: TForm
  maxFileBytes: number
}

interface FilesRules<TForm> extends FileRules<TForm> {
  maxFiles: number
  maxTotalBytes: number
}

const MAX_FIELDS = 50
const MAX_FIELD_BYTES = 256 * 1024
const PART_HEADER_BYTES = 1024
/** More than the fields of a form come to. */
const FORM_OVERHEAD_BYTES = 1024 * 1024
/** Fewer, larger writes. Not for many files: the socket pauses only for one that fills its buffer. */
const LARGE_BUFFERS = { highWaterMark: 256 * 1024, fileHwm: 256 * 1024 }
const STALL_MS = 120_000
const LINGER = { bytes: 24 * 1024 * 1024, ms: 2_000 }

/** A fault of the parser is the sender's: a cut connection or a malformed form. */
async function* sent<T>(source: AsyncIterable<T>): AsyncIterable<T> {
  try {
    yield* source
  } catch {
    throw unreadableRequest()
  }
}

/**
 * Closing a socket with unread data resets it, and the sender may never see the
 * refusal. So a little more is thrown away before the connection is cut.
 */
function abandon(body: IncomingMessage): void {
  if (body.readableEnded || body.destroyed) return
  let skipped = 0
  const skip = (chunk: Buffer): void => {
    skipped += chunk.length
    if (skipped <= LINGER.bytes) return
    body.off('data', skip).pause()
    setTimeout(() => body.destroy(), LINGER.ms).unref()
  }
  body.unpipe().on('data', skip).resume()
}

/** Streams each part named `file` to a staged file, and gives the text fields. */
async function readParts(
  request: FastifyRequest,
  rules: FilesRules<unknown>,
  files: Array<ReceivedFile>,
): Promise<Record<string, unknown>> {
  const { store, maxFiles, maxFileBytes, maxTotalBytes } = rules
  const stall = setTimeout(() => request.raw.destroy(), STALL_MS)
  const declared = Number(request.headers['content-length'] ?? 0)
  const fields = new Map<string, unknown>()
  let total = 0

  function checkAwaited(): void {
    if (request.socket.destroyed) throw unreadableRequest()
  }

  async function stage(part: MultipartFile): Promise<ReceivedFile> {
    const sentName = (part.filename as string | undefined) ?? ''
    // Browsers and curl write a quotation mark in a file's name as %22.
    const name = cleanFileName(sentName.replaceAll('%22', '"'))
    const tooMuch = (): Error =>
      maxFiles === 1
        ? fileTooLarge(name, maxFileBytes)
        : filesTooLarge(maxTotalBytes)
    if (
      declared >
      maxTotalBytes + FORM_OVERHEAD_BYTES + maxFiles * PART_HEADER_BYTES
    ) {
      throw tooMuch()
    }
    let head = Buffer.alloc(0)
    let size = 0
    async function* chunks(): AsyncIterable<Buffer> {
      for await (const chunk of sent<Buffer>(part.file)) {
        stall.refresh()
        size += chunk.length
        total += chunk.length
        if (size > maxFileBytes) throw fileTooLarge(name, maxFileBytes)
        if (total > maxTotalBytes) throw tooMuch()
        if (head.length < HEAD_BYTES) {
          head = Buffer.concat([head, chunk], Math.min(size, HEAD_BYTES))
        }
        yield chunk
      }
    }
    const staged = await store.stage(chunks())
    return { ...staged, name, head, checkAwaited }
  }

  const parts = request.parts({
    ...(maxFiles === 1 && LARGE_BUFFERS),
    limits: {
      fileSize: Infinity,
      parts: maxFiles + MAX_FIELDS + 1,
      fields: MAX_FIELDS,
      fieldSize: MAX_FIELD_BYTES,
    },
  })
  try {
    for await (const part of sent<Multipart>(parts)) {
      stall.refresh()
      if (part.type === 'field') {
        if (part.valueTruncated) throw unreadableRequest()
        if (part.value !== '') fields.set(part.fieldname, part.value)
      } else if (part.fieldname !== 'file') {
        throw fileMissing().at('file')
      } else if (files.length === maxFiles) {
        throw tooManyFiles(maxFiles)
      } else {
        files.push(await stage(part))
      }
    }
    return Object.fromEntries(fields)
  } catch (error) {
    abandon(request.raw)
    throw error
  } finally {
    clearTimeout(stall)
  }
}

/**
 * Receives a multipart body in any order, and lends its files to `use`. Whatever
 * `use` has not kept is removed afterwards. There is at least one file; it may be empty.
 */
export async function withFiles<TForm extends z.ZodType, T>(
  request: FastifyRequest,
  rules: FilesRules<TForm>,
  use: (files: Array<ReceivedFile>, fields: z.output<TForm>) => Promise<T>,
): Promise<T> {
  if (!request.isMultipart()) throw wrongBodyType()
  const files: Array<ReceivedFile> = []
  try {
    const fields = await readParts(request, rules, files)
    if (files.length === 0) throw fileMissing().at('file')
    return await use(files, parseOrRefuse(rules.form, fields))
  } finally {
    await Promise.all(files.map((file) => file.discard()))
  }
}

/** The same for exactly one file, which is not empty. */
export function withFile<TForm extends z.ZodType, T>(
  request: FastifyRequest,
  rules: FileRules<TForm>,
  use: (file: ReceivedFile, fields: z.output<TForm>) => Promise<T>,
): Promise<T> {
  const limits = { ...rules, maxFiles: 1, maxTotalBytes: rules.maxFileBytes }
  return withFiles(request, limits, (files, fields) => {
    const file = files[0]!
    if (file.size === 0) throw fileEmpty(file.name).at('file')
    return use(file, fields)
  })
}
