import type { OfficerRole, OfficerValues } from '@portal/contract/client-fields'

const SHARE =
  /\(?(?:% ?(\d{1,3}(?:[.,]\d{1,6})?)|(\d{1,3}(?:[.,]\d{1,6})?) ?%)\)?$/

/** `Ayşe Kaya %60; Ali Kaya %40` */
export function writeOfficers(
  officers: Array<OfficerValues>,
  role: OfficerRole,
): string {
  return officers
    .filter((officer) => officer.role === role)
    .map(({ full_name, share_pct }) =>
      share_pct === null
        ? full_name
        : `${full_name} %${String(share_pct).replace('.', ',')}`,
    )
    .join('; ')
}

export function readOfficers(
  cell: string,
  role: OfficerRole,
): Array<{ full_name: string; role: OfficerRole; share_pct: string | null }> {
  return cell
    .split(/[;\n]|(?<=%[\d.,]{0,10}\)?), /)
    .map((entry) => entry.trim())
    .filter(Boolean)
    .map((entry) => {
      const share = SHARE.exec(entry)
      return {
        full_name: entry.slice(0, share?.index),
        role,
        share_pct: share?.[1] ?? share?.[2] ?? null,
      }
    })
}
