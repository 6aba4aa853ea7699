import { usualBookType } from '@portal/contract/client-fields'
import type { OfficerRole } from '@portal/contract/client-fields'
import type { Client } from '@portal/contract/clients'
import type { BookType, ClientKind } from '@portal/contract/enums'
import type { Period } from '@portal/domain/days'

interface OfficerFormValues {
  full_name: string
  role: OfficerRole
  share_pct: string
}

export interface ClientFormValues {
  name: string
  kind: ClientKind
  tax_no: string
  national_id: string
  tax_office: string
  nace_code: string
  book_type: BookType
  track_from: Period
  phone: string
  email: string
  officers: Array<OfficerFormValues>
  notes: string
}

export type FormField = keyof ClientFormValues

export function blankValues(thisMonth: Period): ClientFormValues {
  return {
    name: '',
    kind: 'company',
    tax_no: '',
    national_id: '',
    tax_office: '',
    nace_code: '',
    book_type: usualBookType.company,
    track_from: thisMonth,
    phone: '',
    email: '',
    officers: [],
    notes: '',
  }
}

export function valuesOf(client: Client): ClientFormValues {
  return {
    name: client.name,
    kind: client.kind,
    tax_no: client.tax_no ?? '',
    national_id: client.national_id ?? '',
    tax_office: client.tax_office ?? '',
    nace_code: client.nace_code ?? '',
    book_type: client.book_type,
    track_from: client.track_from,
    phone: client.phone ?? '',
    email: client.email ?? '',
    officers: client.officers.map(({ full_name, role, share_pct }) => ({
      full_name,
      role,
      share_pct: String(share_pct ?? ''),
    })),
    notes: client.notes ?? '',
  }
}

/** A national ID stays in the form while Company is chosen, hidden, and is not sent. */
export function toInput(values: ClientFormValues): ClientFormValues {
  return values.kind === 'company' ? { ...values, national_id: '' } : values
}

function differences(
  a: ClientFormValues,
  b: ClientFormValues,
): Array<FormField> {
  return (Object.keys(a) as Array<FormField>).filter(
    (field) => JSON.stringify(a[field]) !== JSON.stringify(b[field]),
  )
}

export interface OthersChanges {
  /** Fields that only the other person changed. The form takes their values. */
  taken: Array<FormField>
  /** Fields that both changed, differently. The form keeps its own. */
  clashing: Array<FormField>
}

export function compareEdits(
  base: Client,
  current: Client,
  typed: ClientFormValues,
): OthersChanges {
  const mine = differences(valuesOf(base), typed)
  const apart = differences(valuesOf(current), typed)
  const theirs = differences(valuesOf(base), valuesOf(current))
  return {
    taken: theirs.filter((field) => !mine.includes(field)),
    clashing: theirs.filter(
      (field) => mine.includes(field) && apart.includes(field),
    ),
  }
}
