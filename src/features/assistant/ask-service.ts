import { askAssistant } from '@portal/contract/assistant'
import { forbidden } from '@portal/contract/common-refusals'
import { MAX_FILE_BYTES } from '@portal/contract/documents'
import { MAX_SCANNED_FILES } from '@portal/contract/invoices'
import { withFiles } from '#/integrations/http/multipart'
import { readPaste } from '../invoices/paste'
import { scanFiles } from '../invoices/scan/scan-files'
import { answerQuestion } from './answers/answer-question'
import { draftsAnswer } from './answers/drafts'
import { recordAnswer } from './chat-service'
import type { AnswerReply } from '@portal/contract/assistant'
import type { OpenCall } from '#/integrations/http/router'
import type { Services } from '#/integrations/services'

const SCANS = { name: 'invoice-scans', times: 600, minutes: 60 }

type Asking = OpenCall<typeof askAssistant>

export async function answerText(call: Asking): Promise<AnswerReply> {
  const { body, caller, language, once } = call
  const pasted = caller.role === 'client' ? null : await readPaste(body.text)
  return once(async (scope) => {
    const answer = pasted
      ? draftsAnswer(pasted, language)
      : await answerQuestion(scope, body.text, language)
    return recordAnswer(scope, body.text, answer)
  })
}

export function answerFiles(
  call: Asking,
  services: Services,
): Promise<AnswerReply> {
  if (call.caller.role === 'client') throw forbidden()
  const rules = {
    store: services.files,
    form: askAssistant.form,
    maxFiles: MAX_SCANNED_FILES,
    maxFileBytes: MAX_FILE_BYTES,
    maxTotalBytes: MAX_SCANNED_FILES * MAX_FILE_BYTES,
  }
  return withFiles(call.request, rules, async (files) => {
    await services.limits.spend([[SCANS, call.caller.user_id]], files.length)
    const read = { drafts: await scanFiles(files), titles: [] }
    const names = files.map(({ name }) => name).join('\n')
    return call.once((scope) =>
      recordAnswer(scope, names, draftsAnswer(read, call.language)),
    )
  })
}
