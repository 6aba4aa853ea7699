import { ApiError } from '@portal/api-client'
import { Refusal } from '@portal/contract/refusal'
import { useCommonText } from './common-text'
import { currentLanguage } from './language'

const unanswered = ['offline', 'network', 'timeout'] as const

/** A sentence that is fit to show, for anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof Refusal) return error.phrase[currentLanguage()]
  if (!(error instanceof ApiError)) return useCommonText.now('error.unknown')
  const cause = unanswered.find((code) => code === error.code) ?? 'unknown'
  return error.message || useCommonText.now(`error.${cause}`)
}
