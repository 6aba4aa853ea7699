import { changedMeanwhile } from '@portal/contract/common-refusals'
import { periodOf } from '@portal/domain/days'
import { audit } from '../../audit/audit-log'
import { lockForImport, readHolders, readTakenNumbers } from '../client-store'
import { insertClients, updateClients } from '../client-write-store'
import { numbersOf, withIds } from '../complete-client'
import { planImport } from './plan-import'
import type { ImportOptions } from '@portal/contract/client-import'
import type { Scope } from '#/db/scope'
import type { IdentifiedClient } from '../complete-client'
import type { PlannedRow } from './plan-import'
import type { ListedClient } from './read-row'

const numbersIn = (list: Array<ListedClient>): Array<string> =>
  list.flatMap(({ values }) => numbersOf(values))

export async function previewImport(
  scope: Scope,
  list: Array<ListedClient>,
  options: ImportOptions,
): Promise<Array<PlannedRow>> {
  const numbers = numbersIn(list)
  const [known, taken] = await Promise.all([
    readHolders(scope, numbers),
    readTakenNumbers(scope, numbers),
  ])
  return planImport(
    list,
    { known, taken },
    {
      trackFrom: options.track_from ?? periodOf(scope.today),
      bookTypes: {
        company: options.company_book_type,
        person: options.person_book_type,
      },
    },
  )
}

export async function runImport(
  scope: Scope,
  list: Array<ListedClient>,
  options: ImportOptions,
): Promise<Array<PlannedRow>> {
  await lockForImport(scope, numbersIn(list))
  const plan = await previewImport(scope, list, options)
  const clientsThatAre = (status: 'new' | 'changed'): Array<IdentifiedClient> =>
    plan.flatMap((row) => (row.status === status ? [withIds(row.client)] : []))
  const [added, changed] = [clientsThatAre('new'), clientsThatAre('changed')]

  if (!(await insertClients(scope, added))) throw changedMeanwhile()
  if (changed.length > 0) await updateClients(scope, changed)
  const audited = [...added, ...changed].map(({ id }) => ({
    id,
    client_id: id,
  }))
  await audit(scope, 'import', 'client', audited)
  return plan
}
