import type { Category } from '@portal/contract/enums'

/** Whose papers these are, and what they answer. */
export interface Target {
  request_id?: string
  /** For office users. A client's token names the company. */
  client_id?: string
  client_name?: string
  category?: Category
  period?: string
}

/** One file on its way. A draft is stored, but the user has not pressed Send. */
export interface Upload {
  /** Also its idempotency key. */
  id: string
  /** The server, user and company that it was taken for. */
  account: string
  batch: string
  /** Milliseconds, and different for each file: their order. */
  addedAt: number
  target: Target
  state: 'draft' | 'waiting' | 'failed' | 'received'
  name: string
  mime: string
  size: number
  /** The name of its copy. Never a path: iOS moves the app's folder on update. */
  copy: string
  /** A photo that is still as the camera made it. */
  needsShrinking: boolean
  /** Why it failed. */
  reason?: string
  /** It arrived after its request was closed. */
  late?: boolean
}

/** Drafts for the same request, or the same client, are one batch. */
export function draftBatchOf({ request_id, client_id }: Target): string {
  return `draft:${request_id ?? client_id ?? ''}`
}

interface Tally {
  drafts: number
  waiting: number
  failed: number
  received: number
  /** All that were sent off: everything but the drafts. */
  total: number
}

export function tally(uploads: ReadonlyArray<Upload>): Tally {
  const count = (state: Upload['state']): number =>
    uploads.filter((upload) => upload.state === state).length
  const drafts = count('draft')
  return {
    drafts,
    waiting: count('waiting'),
    failed: count('failed'),
    received: count('received'),
    total: uploads.length - drafts,
  }
}

/** The files of batches that are not finished, their received ones included. */
export function unfinished(uploads: ReadonlyArray<Upload>): Array<Upload> {
  const open = new Set(
    uploads
      .filter(({ state }) => state !== 'received')
      .map(({ batch }) => batch),
  )
  return uploads.filter(({ batch }) => open.has(batch))
}
