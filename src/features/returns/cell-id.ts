import { taxTypes } from '@portal/domain/return-periods'
import type { Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'

// A cell has no row until someone changes it, so its id is spelt from what it
// is: the client's id, with the last seven digits replaced by type and period.
// The 94 random bits that remain still tell every client apart.

export const CLIENT_PART_LENGTH = 29

export interface CellAddress {
  /** How the client's id begins. */
  clientPart: string
  type: TaxType
  period: Period
}

export function cellIdOf(cell: {
  client_id: string
  type: TaxType
  period: Period
}): string {
  return (
    cell.client_id.slice(0, CLIENT_PART_LENGTH) +
    (taxTypes.indexOf(cell.type) + 1) +
    cell.period.replace('-', '')
  )
}

/** Null for an id that no cell can have. */
export function addressOf(id: string): CellAddress | null {
  const [, typeDigit, year, month] =
    /^(\d)((?:19|20|21)\d{2})(0[1-9]|1[0-2])$/.exec(
      id.slice(CLIENT_PART_LENGTH),
    ) ?? []
  const type = taxTypes[Number(typeDigit) - 1]
  return type
    ? {
        clientPart: id.slice(0, CLIENT_PART_LENGTH),
        type,
        period: `${year}-${month}`,
      }
    : null
}
