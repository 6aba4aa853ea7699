import { kindOf, usualBookType } from '@portal/contract/client-fields'
import type { ClientValues, NewClient } from '@portal/contract/client-fields'
import type { BookType, ClientKind } from '@portal/contract/enums'
import type { Period } from '@portal/domain/days'

export interface ClientDefaults {
  trackFrom: Period
  bookTypes?: Partial<Record<ClientKind, BookType>>
}

/** Fills in what a form, a call or a list left out. */
export function completeClient(given: NewClient, defaults: ClientDefaults): ClientValues {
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
