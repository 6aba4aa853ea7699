import { useState } from 'react'
import { ApiError } from '@portal/api-client'
import { MAX_SCANNED_FILES } from '@portal/contract/invoices'
import { tooManyFiles } from '@portal/contract/upload-refusals'
import { StackScreen } from '@/components/layout'
import { Button, Notice } from '@/components/ui'
import { useDroppedFiles } from '@/lib/device/use-dropped-files'
import { toast } from '@/lib/feedback'
import { useUnsavedChanges } from '@/lib/form'
import { errorMessage, useCommonText } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { useAssistantText } from './assistant-text'
import { AttachSheet } from './attach-sheet'
import { Composer } from './composer'
import { Thread } from './thread'
import { useChat } from './use-chat'
import type { ReactNode } from 'react'
import type { LocalFile } from '@/lib/device/local-file'
import type { Outgoing } from './use-chat'

export function AssistantScreen(): ReactNode {
  const t = useAssistantText()
  const common = useCommonText()
  const isOffice = useHome() === '/office'
  const { history, pending, failed, send } = useChat()
  const [text, setText] = useState('')
  const [attaching, setAttaching] = useState(false)

  function ask(question: string, files?: Array<LocalFile>): void {
    if (!pending) void send({ text: question, files })
  }

  function scan(files: Array<LocalFile>): void {
    if (files.length === 0) return
    setAttaching(false)
    if (files.length > MAX_SCANNED_FILES)
      toast.error(tooManyFiles(MAX_SCANNED_FILES))
    else ask(files.map(({ name }) => name).join('\n'), files)
  }

  /** The text stays until it has arrived, and so does a paste that was not understood. */
  async function sendTyped(): Promise<void> {
    const reply = await send({ text })
    const isWorthKeeping =
      reply?.intent === 'unknown' && text.trim().includes('\n')
    if (reply && !isWorthKeeping) {
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now))
    }
  }

  function retry(message: Outgoing): void {
    if (message.text === text) void sendTyped()
    else ask(message.text, message.files)
  }

  const isDropping = useDroppedFiles(scan, isOffice)
  useUnsavedChanges(text.trim().includes('\n'))

  return (
    <StackScreen
      title={t('title')}
      width="narrow"
      scroll={false}
      footer={
        <>
          {failed && (
            <Notice tone="bad" message={errorMessage(failed.error)}>
              {failed.error instanceof ApiError && failed.error.retryable && (
                <Button
                  variant="secondary"
                  size="small"
                  label={common('retry')}
                  onPress={() => retry(failed.message)}
                />
              )}
            </Notice>
          )}
          <Composer
            text={text}
            onChange={setText}
            onSend={() => void sendTyped()}
            onAttach={isOffice ? () => setAttaching(true) : undefined}
            busy={pending !== null}
          />
        </>
      }
    >
      <Thread history={history} pending={pending} onAsk={ask} />
      {attaching && (
        <AttachSheet
          isDropping={isDropping}
          onPick={scan}
          onClose={() => setAttaching(false)}
        />
      )}
    </StackScreen>
  )
}
