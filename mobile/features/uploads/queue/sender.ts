import { ApiError } from '@portal/api-client'
import { errorMessage } from '@/lib/i18n'
import { createStore } from '@/lib/store'
import { shelf } from './shelf'
import { shrinkOnce, transfer } from './transfer'
import type { ApiClient } from '@portal/api-client'
import type { Store } from '@/lib/store'
import type { Ledger } from './ledger'
import type { Upload } from './upload'

const FIRST_PAUSE_MS = 1000
const LONGEST_PAUSE_MS = 30_000
const TRIES_IN_A_ROW = 2

export type Activity =
  | { kind: 'idle' }
  | { kind: 'sending'; id: string; progress: number }
  /** With the server's reason, where it gave one. */
  | { kind: 'paused'; reason?: string }

export interface Sender {
  activity: Store<Activity>
  /** Sends whatever waits, until the returned function is called. */
  start: (onSettled: (upload: Upload) => void) => () => void
  /** Cuts a pause short. */
  wake: () => void
}

/** The file is not at fault. A 401 ends the sign-in, and the file waits for the next. */
function mayPassLater(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    (error.retryable || [401, 408].includes(error.status))
  )
}

/** Sends one file at a time, since a weak signal is better spent finishing one than starting five. */
export function createSender(ledger: Ledger, api: ApiClient): Sender {
  const activity = createStore<Activity>({ kind: 'idle' })
  /** Files that keep being cut off or turned away stand behind the others. */
  const setbacks = new Map<string, number>()
  let wake = (): void => undefined

  function nextWaiting(): Upload | undefined {
    const turn = ({ id }: Upload): number =>
      Math.floor((setbacks.get(id) ?? 0) / TRIES_IN_A_ROW)
    return ledger.uploads
      .get()
      .filter(({ state }) => state === 'waiting')
      .sort((a, b) => turn(a) - turn(b))[0]
  }

  /** Gives the upload once it is received or refused, and throws what is worth another try. */
  async function send(
    id: string,
    signal: AbortSignal,
  ): Promise<Upload | undefined> {
    let upload = await ledger.reload(id)
    if (upload?.state !== 'waiting') return
    let outcome: Partial<Upload>
    const onProgress = (progress: number): void => {
      if (progress > 0) activity.set({ kind: 'sending', id, progress })
    }
    // While the server is away, another try is no news.
    if (activity.get().kind !== 'paused')
      activity.set({ kind: 'sending', id, progress: 0 })
    try {
      upload = await shrinkOnce(ledger, upload)
      const { late } = await transfer(api, upload, {
        ledger,
        signal,
        onProgress,
      })
      outcome = { state: 'received', late }
    } catch (error) {
      if (!ledger.holds(id)) return
      if (mayPassLater(error)) {
        if (error.message || activity.get().kind === 'sending')
          setbacks.set(id, (setbacks.get(id) ?? 0) + 1)
        throw error
      }
      outcome = { state: 'failed', reason: errorMessage(error) }
    }
    const settled = { ...upload, ...outcome }
    await ledger.save(settled)
    if (settled.state === 'received') await shelf.removeCopy(settled)
    return settled
  }

  function rest(ms?: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = ms === undefined ? undefined : setTimeout(resolve, ms)
      wake = () => {
        clearTimeout(timer)
        resolve()
      }
    })
  }

  async function run(
    signal: AbortSignal,
    onSettled: (upload: Upload) => void,
  ): Promise<void> {
    const stopped = (): boolean => signal.aborted
    let pause = FIRST_PAUSE_MS
    while (!stopped()) {
      const next = nextWaiting()
      if (!next) {
        activity.set({ kind: 'idle' })
        await rest()
        continue
      }
      try {
        const settled = await shelf.exclusively(() => send(next.id, signal))
        if (settled) onSettled(settled)
        pause = FIRST_PAUSE_MS
      } catch (error) {
        if (stopped()) return
        const unanswered = error instanceof ApiError && !error.message
        activity.set({
          kind: 'paused',
          reason: unanswered ? undefined : errorMessage(error),
        })
        // Scattered, so that phones do not all return to a restarted server at once.
        await rest(pause * (0.5 + Math.random() / 2))
        pause = Math.min(pause * 2, LONGEST_PAUSE_MS)
      }
    }
  }

  return {
    activity,
    wake: () => wake(),
    start(onSettled) {
      const running = new AbortController()
      const unsubscribe = ledger.uploads.subscribe(
        () => activity.get().kind === 'idle' && wake(),
      )
      void run(running.signal, onSettled)
      return () => {
        unsubscribe()
        running.abort()
        wake()
      }
    },
  }
}
