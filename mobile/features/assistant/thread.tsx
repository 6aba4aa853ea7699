import { useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { QueryState } from '@/components/data'
import { Button, Text } from '@/components/ui'
import { useFormat } from '@/lib/i18n'
import { useAssistantText } from './assistant-text'
import { Answer, OwnMessage, Welcome, Working } from './message'
import type { ReactNode } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import type { Chat } from './use-chat'

const SHOWN_WHILE_SENDING = 1000

interface ThreadProps extends Pick<Chat, 'history' | 'pending'> {
  onAsk: (question: string) => void
}

/** Shows the newest question at the top, so that a long answer is read from its beginning. */
export function Thread({ history, pending, onAsk }: ThreadProps): ReactNode {
  const t = useAssistantText()
  const format = useFormat()
  const scroller = useRef<ScrollView>(null)
  /** Null while the reader is looking at earlier messages. */
  const newestTop = useRef<number | null>(null)
  const newestId = history.items.find(({ role }) => role === 'user')?.id

  function showNewest(): void {
    if (pending) scroller.current?.scrollToEnd({ animated: false })
    else if (newestTop.current !== null) {
      scroller.current?.scrollTo({ y: newestTop.current, animated: false })
    }
  }

  function measureNewest({ nativeEvent }: LayoutChangeEvent): void {
    newestTop.current = nativeEvent.layout.y
    showNewest()
  }

  function showEarlier(): Promise<void> {
    newestTop.current = null
    return history.loadMore()
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      className="web:outline-none"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showNewest}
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
                  onPress={showEarlier}
                />
              ) : (
                <Welcome onAsk={onAsk} />
              )}
              {[...messages]
                .reverse()
                .map(({ id, body, payload, created_at }) =>
                  payload ? (
                    <Answer key={id} id={id} answer={payload} onAsk={onAsk} />
                  ) : (
                    <View
                      key={id}
                      className="gap-1 pt-2"
                      onLayout={id === newestId ? measureNewest : undefined}
                    >
                      <Text variant="caption" tone="quiet" className="self-end">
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
            <OwnMessage text={pending.text.slice(0, SHOWN_WHILE_SENDING)} />
            <Working text={t(pending.files ? 'scanning' : 'answering')} />
          </>
        )}
      </View>
    </ScrollView>
  )
}
