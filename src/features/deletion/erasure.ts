import { eraseLogins } from '../accounts/account-service'
import { audit } from '../audit/audit-log'
import { eraseDocuments, removeFilesOf } from '../documents/erasure'
import { dueRequestIds, markDone, officeName } from './deletion-store'
import * as store from './erasure-store'
import type { Phrase } from '@portal/contract/phrase'
import type { Scope } from '#/db/scope'
import type { Job } from '#/integrations/jobs/job'
import type { Services } from '#/integrations/services'
import type { RequestRow } from './deletion-store'

const doneSubject: Phrase = {
  en: 'Your account has been deleted',
  tr: 'Hesabınız silindi',
}
const doneText = (office: string, reference: string): Phrase => ({
  en: `As you asked, your login, profile, messages and notifications at ${office} have been deleted. Records that the law requires to be kept stay with the office, no longer linked to your login.\n\nReference: ${reference}`,
  tr: `Talebiniz üzerine ${office} nezdindeki giriş hesabınız, profiliniz, yazışmalarınız ve bildirimleriniz silindi. Yasa gereği saklanması gereken kayıtlar, hesabınızla bağı kaldırılarak ofiste kalır.\n\nKayıt numarası: ${reference}`,
})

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
  { id, email, language }: store.Person,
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
  if (!email) return
  const office = await officeName(scope)
  await services.mail.send(scope, [
    {
      to: email,
      fromName: office,
      subject: doneSubject[language],
      text: doneText(office, request.id)[language],
    },
  ])
}

async function carryOut(
  scope: Scope,
  services: Services,
  id: string,
): Promise<void> {
  const request = await markDone(scope, id)
  if (!request) return
  if (request.closes_office) return closeOffice(scope, services, request)
  if (!request.user_id) return
  await erasePerson(
    scope,
    services,
    request,
    await store.readPerson(scope, request.user_id),
  )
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
