import { randomUUID } from 'node:crypto'
import { kindOf, usualBookType } from '@portal/contract/client-fields'
import type { ClientValues, NewClient } from '@portal/contract/client-fields'
import type { Officer } from '@portal/contract/clients'
import type { BookType, ClientKind } from '@portal/contract/enums'
import type { Period } from '@portal/domain/days'

export interface ClientDefaults {
  trackFrom: Period
  bookTypes?: Partial<Record<ClientKind, BookType>>
}

/** Fills in what a form, a call or a list left out. */
export function completeClient(
  given: NewClient,
  defaults: ClientDefaults,
): ClientValues {
  const kind = kindOf(given)
  return {
    kind,
    tax_office: null,
    tax_no: null,
    national_id: null,
    nace_code: null,
    book_type: defaults.bookTypes?.[kind] ?? usualBookType[kind],
    phone: null,
    email: null,
    officers: [],
    notes: null,
    track_from: defaults.trackFrom,
    archived: false,
    ...given,
  }
}

export type IdentifiedClient = Omit<ClientValues, 'officers'> & {
  id: string
  officers: Array<Officer>
}

/** Ids are made here: staff cannot read a row back before it has been assigned to them. */
export function withIds(client: ClientValues): IdentifiedClient {
  const officers = client.officers.map((officer) => ({
    id: randomUUID(),
    ...officer,
  }))
  return { id: randomUUID(), ...client, officers }
}

export function numbersOf({
  tax_no,
  national_id,
}: Partial<ClientValues>): Array<string> {
  return [tax_no, national_id].filter((number) => typeof number === 'string')
}
