import { foldForSearch } from '@portal/domain/turkish-text'
import { readFileName } from './file-name'
import { readReturn, returnTitleOf } from './read-return'
import { readSlip } from './read-slip'
import { namesSeveralTaxpayers, readTaxpayer } from './taxpayer'
import type { SetAsideReason } from '@portal/contract/return-import'
import type { PaperKind } from '@portal/contract/returns'
import type { Day, Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Taxpayer } from './taxpayer'

export interface Filing {
  type: TaxType | null
  period: Period | null
  filed_at: Day | null
  amount: string | null
  pay_by: Day | null
}

export interface Paper extends Filing {
  kind: PaperKind
  corrected: boolean
  taxpayer: Taxpayer
}

export type Reading = Paper | { kind: null; reason: SetAsideReason }

export const setAside = (reason: SetAsideReason): Reading => ({
  kind: null,
  reason,
})

/** No line of a form is longer, and a bounded line keeps every pattern quick. */
const LONGEST_LINE = 300

function linesOf(text: string): Array<string> {
  return text
    .split(/[\r\n]+/)
    .map((line) => foldForSearch(line).slice(0, LONGEST_LINE))
    .filter(Boolean)
}

function kindOf(lines: Array<string>): PaperKind | SetAsideReason {
  const says = (words: string): boolean =>
    lines.some((line) => line.includes(words))
  const isSlip = says('tahakkuk fisi')
  if (lines.length === 0) return 'scanned'
  if (isSlip && says('ana vergi kodu')) return 'slip'
  if (says('ihbarname')) return 'penalty_notice'
  // A withholding return may name the social-security institution too.
  if (!isSlip && returnTitleOf(lines)) return 'return'
  if (says('sosyal guvenlik kurumu')) return 'social_security'
  if (isSlip) return 'slip'
  return says('beyannamesi') && says('onay zamani')
    ? 'other_tax'
    : 'unrecognised'
}

/** What a return or an assessment slip says. The text decides; the name only fills gaps. */
export function readPaper(text: string, fileName: string): Reading {
  const lines = linesOf(text)
  const kind = kindOf(lines)
  if (kind !== 'slip' && kind !== 'return') return setAside(kind)
  if (namesSeveralTaxpayers(lines)) return setAside('several_taxpayers')
  const filing = kind === 'slip' ? readSlip(lines) : readReturn(lines)
  if (!filing) return setAside('other_tax')
  const name = readFileName(fileName)
  return {
    ...filing,
    kind,
    type: filing.type ?? name.type,
    period: filing.period ?? name.period,
    corrected:
      name.corrected || lines.some((line) => line.includes('duzeltme nedeni')),
    taxpayer: readTaxpayer(lines, kind, fileName),
  }
}
