import type { Notification } from '@portal/contract/notifications'

/** How notifications reach the app. A vendor's push service would be a second implementation. */
export interface PushGateway {
  /** The device's push token, or null where none is needed. */
  register: () => Promise<string | null>
  /** Hands over what is new, newest first. Returns how to stop. */
  onReceive: (handler: (arrived: Array<Notification>) => void) => () => void
}

interface PollingParts {
  fetchUnread: () => Promise<Array<Notification>>
  /** Whether the app is in the foreground, and when that changes. */
  focus: {
    isFocused: () => boolean
    subscribe: (listener: () => void) => () => void
  }
}

export const POLL_MS = 30_000

/** What was already waiting when the app opened shows on the bell, and is not announced. */
export function createPollingGateway({
  fetchUnread,
  focus,
}: PollingParts): PushGateway {
  return {
    register: () => Promise.resolve(null),

    onReceive(handler) {
      const seen = new Set<string>()
      let notBefore: string | undefined
      let stopped = false

      async function poll(): Promise<void> {
        if (!focus.isFocused()) return
        // Offline, the next poll tries again.
        const unread = await fetchUnread().catch(() => null)
        if (!unread || stopped) return
        const since = notBefore
        const arrived = unread.filter(
          ({ id, created_at }) =>
            since !== undefined && created_at >= since && !seen.has(id),
        )
        notBefore ??= unread.at(0)?.created_at ?? ''
        for (const { id } of unread) seen.add(id)
        if (arrived.length > 0) handler(arrived)
      }

      void poll()
      const timer = setInterval(() => void poll(), POLL_MS)
      const unsubscribe = focus.subscribe(() => void poll())
      return () => {
        stopped = true
        clearInterval(timer)
        unsubscribe()
      }
    },
  }
}
