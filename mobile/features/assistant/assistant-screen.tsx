import { useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { MAX_SCANNED_FILES } from '@portal/contract/invoices'
import { tooManyFiles } from '@portal/contract/upload-refusals'
import { QueryState } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { Button, Notice, Text } from '@/components/ui'
import { useDroppedFiles } from '@/lib/device/use-dropped-files'
import { toast } from '@/lib/feedback'
import { useUnsavedChanges } from '@/lib/form'
import { errorMessage, useCommonText, useFormat } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { useAssistantText } from './assistant-text'
import { AttachSheet } from './attach-sheet'
import { Composer } from './composer'
import { Answer, OwnMessage, Welcome, Working } from './message'
import { useChat } from './use-chat'
import type { ReactNode } from 'react'
import type { LocalFile } from '@/lib/device/local-file'

export function AssistantScreen(): ReactNode {
  const t = useAssistantText()
  const common = useCommonText()
  const format = useFormat()
  const isOffice = useHome() === '/office'
  const { history, pending, failed, send } = useChat()
  const [text, setText] = useState('')
  const [attaching, setAttaching] = useState(false)
  const thread = useRef<ScrollView>(null)
  const followsEnd = useRef(true)

  function ask(question: string, files?: Array<LocalFile>): void {
    followsEnd.current = true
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
    followsEnd.current = true
    const reply = await send({ text })
    const isWorthKeeping =
      reply?.intent === 'unknown' && text.trim().includes('\n')
    if (reply && !isWorthKeeping) {
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now))
    }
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
              {failed.message.text !== text && (
                <Button
                  variant="secondary"
                  size="small"
                  label={common('retry')}
                  onPress={() => ask(failed.message.text, failed.message.files)}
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
      <ScrollView
        ref={thread}
        tabIndex={0}
        className="web:outline-none"
        keyboardShouldPersistTaps="handled"
        onLayout={() =>
          followsEnd.current && thread.current?.scrollToEnd({ animated: false })
        }
        onContentSizeChange={() =>
          followsEnd.current && thread.current?.scrollToEnd({ animated: false })
        }
      >
        <View role="log" className="gap-3 px-4 pb-4 pt-2">
          <QueryState query={history}>
            {(messages) => (
              <>
                {history.hasMore ? (
                  <Button
                    variant="ghost"
                    size="small"
                    label={t('earlier')}
                    busy={history.isLoadingMore}
                    onPress={() => {
                      followsEnd.current = false
                      history.loadMore()
                    }}
                  />
                ) : (
                  <Welcome onAsk={ask} />
                )}
                {[...messages]
                  .reverse()
                  .map(({ id, body, payload, created_at }) =>
                    payload ? (
                      <Answer key={id} id={id} answer={payload} onAsk={ask} />
                    ) : (
                      <View key={id} className="gap-1 pt-2">
                        <Text
                          variant="caption"
                          tone="quiet"
                          className="self-end"
                        >
                          {format.relativeInstant(created_at)}
                        </Text>
                        <OwnMessage text={body} />
                      </View>
                    ),
                  )}
              </>
            )}
          </QueryState>
          {pending && (
            <>
              <OwnMessage text={pending.text.slice(0, 1000)} />
              <Working text={t(pending.files ? 'scanning' : 'answering')} />
            </>
          )}
        </View>
      </ScrollView>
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
