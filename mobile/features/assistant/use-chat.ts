import { useState } from 'react'
import { askAssistant, listChat } from '@portal/contract/assistant'
import { usePagedRead, useWrite } from '@/lib/api'
import type { AnswerReply, ChatMessage } from '@portal/contract/assistant'
import type { PagedRead } from '@/lib/api'
import type { LocalFile } from '@/lib/device/local-file'

const PAGE = 20

export interface Outgoing {
  text: string
  files?: Array<LocalFile>
}

export interface Chat {
  history: PagedRead<ChatMessage>
  /** The message that is on its way. */
  pending: Outgoing | null
  failed: { message: Outgoing; error: unknown } | null
  /** Gives the answer once the history shows it, or null after a failure. */
  send: (message: Outgoing) => Promise<AnswerReply | null>
}

export function useChat(): Chat {
  const history = usePagedRead(listChat, { query: { limit: PAGE } })
  const ask = useWrite(askAssistant, { refresh: false })
  const [pending, setPending] = useState<Outgoing | null>(null)
  const [failed, setFailed] = useState<Chat['failed']>(null)

  async function send(message: Outgoing): Promise<AnswerReply | null> {
    const { text, files } = message
    setPending(message)
    setFailed(null)
    try {
      const reply = await ask.run({ body: { text } }, { files })
      await history.refetch()
      return reply
    } catch (error) {
      setFailed({ message, error })
      return null
    } finally {
      setPending(null)
    }
  }

  return { history, pending, failed, send }
}
