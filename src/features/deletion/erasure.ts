import { holdTallies } from '#/db/tallies'
import { eraseLogins } from '../accounts/account-service'
import { audit } from '../audit/audit-log'
import { eraseDocuments, removeFilesOf } from '../documents/erasure'
import { deletionLetter } from './deletion-letter'
import { dueRequestIds, markDone, officeName } from './deletion-store'
import * as store from './erasure-store'
import type { Scope } from '#/db/scope'
import type { Job } from '#/integrations/jobs/job'
import type { Services } from '#/integrations/services'
import type { RequestRow } from './deletion-store'

/** Queued with the erasure, so that no crash leaves its files behind. */
export const removeErasedFiles: Job<Array<{ file_key: string }> | 'all'> = {
  name: 'remove-erased-files',
  async run({ officeId, services: { files } }, erased) {
    if (erased !== 'all') return removeFilesOf(files, erased)
    for await (const { key } of files.list(officeId)) await files.remove(key)
  },
}

async function closeOffice(
  scope: Scope,
  services: Services,
  request: RequestRow,
): Promise<void> {
  await store.logErasure(scope, request, await store.countHoldings(scope))
  await services.jobs.add(scope, removeErasedFiles, 'all')
  await store.eraseOffice(scope)
}

async function erasePerson(
  scope: Scope,
  services: Services,
  request: RequestRow,
  id: string,
): Promise<void> {
  const erased = await eraseDocuments(
    scope,
    await store.personalDocumentIds(scope, id),
  )
  const keys = erased.map(({ file_key }) => ({ file_key }))
  await services.jobs.add(scope, removeErasedFiles, keys)
  await eraseLogins(scope, [id])
  await store.logErasure(scope, request, { logins: 1, documents: keys.length })
  await audit(scope, 'update', 'deletion_request', request, { status: 'done' })
}

/** Closing the office also carries out the requests that still wait. */
async function tellRequesters(
  scope: Scope,
  { mail }: Services,
  { id, closes_office }: RequestRow,
): Promise<void> {
  const office = await officeName(scope)
  const requesters = await store.readRequesters(
    scope,
    closes_office ? undefined : id,
  )
  for (const { email, ...requester } of requesters) {
    if (email)
      await mail.sendLast(
        scope,
        deletionLetter(email, requester, office, closes_office),
      )
  }
}

async function carryOut(
  scope: Scope,
  services: Services,
  id: string,
): Promise<void> {
  // A staff member's access goes with them.
  await holdTallies(scope)
  const request = await markDone(scope, id)
  if (!request) return
  await tellRequesters(scope, services, request)
  if (request.closes_office) await closeOffice(scope, services, request)
  else if (request.user_id)
    await erasePerson(scope, services, request, request.user_id)
}

/** Hourly, so that a server that was off at night still keeps the day. */
export const carryOutDeletions: Job = {
  name: 'carry-out-deletions',
  cron: '5 * * * *',
  async run({ inScope, services }) {
    for (const id of await inScope(dueRequestIds)) {
      await inScope((scope) => carryOut(scope, services, id))
    }
  },
}

export const pruneErasureLog: Job = {
  name: 'prune-erasure-log',
  cron: '50 3 * * *',
  run: ({ inScope }) => inScope(store.forgetOldErasures),
}
