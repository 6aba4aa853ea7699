import { isDeepStrictEqual } from 'node:util'
import { clientFields, numberFaults } from '@portal/contract/client-fields'
import { numberTaken } from '@portal/contract/clients'
import { changedMeanwhile } from '@portal/contract/common-refusals'
import { invalidFields } from '@portal/contract/issues'
import { periodOf } from '@portal/domain/days'
import { audit } from '../audit/audit-log'
import {
  lockClients,
  readClient,
  readClients,
  readHolders,
  readTakenNumbers,
} from './client-store'
import { insertClients, updateClients } from './client-write-store'
import { completeClient, numbersOf, withIds } from './complete-client'
import type {
  ClientChanges,
  ClientValues,
  NewClient,
} from '@portal/contract/client-fields'
import type { Client, ClientFilter } from '@portal/contract/clients'
import type { Scope } from '#/db/scope'

async function refuseTakenNumber(
  scope: Scope,
  client: ClientValues,
  numbers: Array<string>,
): Promise<void> {
  const [taken] = await readTakenNumbers(scope, numbers)
  if (!taken) return
  const [holder] = await readHolders(scope, [taken])
  throw numberTaken(holder).at(
    taken === client.tax_no ? 'tax_no' : 'national_id',
  )
}

export async function createClient(
  scope: Scope,
  given: NewClient,
): Promise<Client> {
  const client = withIds(
    completeClient(given, { trackFrom: periodOf(scope.today) }),
  )
  if (!(await insertClients(scope, [client]))) {
    await refuseTakenNumber(scope, client, numbersOf(client))
    throw changedMeanwhile()
  }
  await audit(scope, 'create', 'client', {
    id: client.id,
    client_id: client.id,
  })
  return {
    ...client,
    office_id: scope.caller.office_id,
    joined: false,
    version: 1,
  }
}

function changedFields(
  before: ClientValues,
  changes: Partial<ClientValues>,
): Array<keyof ClientValues> {
  const stored = {
    ...before,
    officers: before.officers.map(({ full_name, role, share_pct }) => ({
      full_name,
      role,
      share_pct,
    })),
  }
  return clientFields
    .keyof()
    .options.filter(
      (field) =>
        field in changes && !isDeepStrictEqual(changes[field], stored[field]),
    )
}

export async function updateClient(
  scope: Scope,
  id: string,
  { version, ...changes }: ClientChanges,
): Promise<Client> {
  await lockClients(scope, [id])
  const before = await readClient(scope, id)
  const fields = changedFields(before, changes)
  if (fields.length === 0) return before
  if (version !== undefined && version !== before.version) {
    throw changedMeanwhile().with({ current: before })
  }

  const client = withIds({ ...before, ...changes })
  const faults = numberFaults(client)
  if (Object.keys(faults).length > 0) throw invalidFields(faults)
  const newNumbers = numbersOf(client).filter(
    (number) => !numbersOf(before).includes(number),
  )
  if (newNumbers.length > 0) await refuseTakenNumber(scope, client, newNumbers)

  await updateClients(scope, [client])
  await audit(scope, 'update', 'client', { id, client_id: id }, { fields })
  return { ...before, ...client, version: before.version + 1 }
}

export async function readForExport(
  scope: Scope,
  filter: ClientFilter,
): Promise<Array<Client>> {
  const clients = await readClients(scope, filter)
  await audit(scope, 'export', 'client', {}, { count: clients.length })
  return clients
}
