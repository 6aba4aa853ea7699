import { clientFields, numberFaults } from '@portal/contract/client-fields'
import { numberTaken } from '@portal/contract/clients'
import { check } from '@portal/contract/issues'
import { completeClient, numbersOf } from '../complete-client'
import { cellWriters, writtenFields } from './client-cells'
import type { ClientValues } from '@portal/contract/client-fields'
import type { Phrase } from '@portal/contract/phrase'
import type { ClientDefaults } from '../complete-client'
import type { WrittenField } from './client-cells'
import type { ListedClient } from './read-row'

type KnownClient = ClientValues & { id: string }

type Outcome =
  | { status: 'faulty'; fault: Phrase }
  | { status: 'new'; client: ClientValues }
  | {
      status: 'changed' | 'unchanged'
      client: KnownClient
      before: KnownClient
      fields: Array<WrittenField>
    }

export type PlannedRow = Outcome & { listed: ListedClient }

interface Register {
  /** The caller's clients that have one of the list's numbers. */
  known: Array<KnownClient>
  /** The list's numbers that any client of the office has. */
  taken: Array<string>
}

const faults = {
  noNumber: { en: 'no number', tr: 'vergi ya da T.C. kimlik numarası yok' },
  noName: { en: 'no name', tr: 'ad ya da unvan yok' },
  repeats: (row: number): Phrase => ({
    en: `same number as row ${row}`,
    tr: `${row}. satırla aynı numara`,
  }),
  otherNumber: (name: string): Phrase => ({
    en: `one of its numbers belongs to ${name}, whose other number differs`,
    tr: `numaralardan biri şu mükellefe ait, ancak diğer numarası farklı: ${name}`,
  }),
}

const faulty = (fault: Phrase): Outcome => ({ status: 'faulty', fault })

function planNew(
  values: Partial<ClientValues>,
  defaults: ClientDefaults,
): Outcome {
  if (!values.name) return faulty(faults.noName)
  const [fault] = Object.values(numberFaults(values))
  if (fault) return faulty(fault)
  return {
    status: 'new',
    client: completeClient({ ...values, name: values.name }, defaults),
  }
}

function planChange(
  values: Partial<ClientValues>,
  before: KnownClient,
): Outcome {
  const listed = values.officers ?? []
  const kept = before.officers.filter(
    ({ role }) => !listed.some((officer) => officer.role === role),
  )
  const client = { ...before, ...values, officers: [...listed, ...kept] }
  if (numbersOf(before).some((number) => !numbersOf(client).includes(number))) {
    return faulty(faults.otherNumber(before.name))
  }
  const fields = writtenFields.filter(
    (field) =>
      cellWriters[field](client, 'en') !== cellWriters[field](before, 'en'),
  )
  if (fields.length === 0)
    return { status: 'unchanged', client: before, before, fields }
  const officers = check(clientFields.shape.officers, client.officers)
  const [fault] = Object.values(
    officers.ok ? numberFaults(client) : officers.fields,
  )
  return fault ? faulty(fault) : { status: 'changed', client, before, fields }
}

/** Decides for each row whether it adds a client, changes one, or is left out. */
export function planImport(
  list: Array<ListedClient>,
  register: Register,
  defaults: ClientDefaults,
): Array<PlannedRow> {
  const holders = new Map(
    register.known.flatMap((client) =>
      numbersOf(client).map((number) => [number, client] as const),
    ),
  )
  const taken = new Set(register.taken)
  const firstRows = new Map<string, number>()

  /** A row that names no kind, but a company's tax number, is read like any company's row. */
  function ownValues(values: Partial<ClientValues>): Partial<ClientValues> {
    const holder = holders.get(values.tax_no ?? '')
    return !values.kind && holder?.kind === 'company'
      ? { ...values, national_id: null }
      : values
  }

  function plan({ values: given, fault }: ListedClient): Outcome {
    if (fault) return faulty(fault)
    const values = ownValues(given)
    const numbers = numbersOf(values)
    if (numbers.length === 0) return faulty(faults.noNumber)
    const earlier = numbers.map((number) => firstRows.get(number)).find(Boolean)
    if (earlier) return faulty(faults.repeats(earlier))
    const before = numbers.map((number) => holders.get(number)).find(Boolean)
    const foreign = numbers.find(
      (number) =>
        taken.has(number) && !(before && holders.get(number) === before),
    )
    if (foreign) return faulty(numberTaken(holders.get(foreign)).phrase)
    return before ? planChange(values, before) : planNew(values, defaults)
  }

  return list.map((listed) => {
    const outcome = plan(listed)
    if (outcome.status !== 'faulty') {
      for (const number of numbersOf(outcome.client))
        firstRows.set(number, listed.row)
    }
    return { ...outcome, listed }
  })
}
