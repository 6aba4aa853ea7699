import { router } from 'expo-router'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { AppState } from 'react-native'
import { toast } from '@/lib/feedback'
import { useAccount, useHome, useRefresh } from '@/lib/session'
import { online } from '@/lib/session/connection'
import { useStore } from '@/lib/store'
import { recoverInterruptedPhotos } from './gather'
import { createLedger } from './queue/ledger'
import { createSender } from './queue/sender'
import { tally } from './queue/upload'
import { sheetTarget } from './sheet-target'
import { UploadSheet } from './upload-sheet'
import { useUploadsText } from './uploads-text'
import { QueueContext } from './use-queue'
import type { ReactNode } from 'react'
import type { Upload } from './queue/upload'

/** Lists are refreshed for a batch's first file, its last, and every so many between. */
const REFRESH_EVERY = 10

/** Runs the account's queue under every screen, and hosts the upload sheet. */
export function UploadsProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const t = useUploadsText()
  const { key, api } = useAccount()
  const home = useHome()
  const refresh = useRefresh()
  const target = useStore(sheetTarget)
  const ledger = useMemo(() => createLedger(key), [key])
  const queue = useMemo(
    () => ({ ledger, sender: createSender(ledger, api) }),
    [ledger, api],
  )

  const onSettled = useEffectEvent((upload: Upload) => {
    const { waiting, received, failed } = tally(
      ledger.uploads.get().filter(({ batch }) => batch === upload.batch),
    )
    if (waiting === 0 || received % REFRESH_EVERY === 1) void refresh()
    if (waiting > 0) return
    if (failed === 0) return toast.show(t('received', { count: received }))
    toast.show(t('failed', { count: failed }), {
      action: {
        label: t('view'),
        onPress: () => router.navigate(`${home}/uploads`),
      },
    })
  })

  useEffect(() => {
    const unfollow = ledger.follow()
    recoverInterruptedPhotos(ledger, key).catch(toast.error)
    return () => {
      unfollow()
      sheetTarget.set(null)
    }
  }, [ledger, key])

  useEffect(() => {
    const { start, wake } = queue.sender
    const stop = start((upload) => onSettled(upload))
    const unsubscribe = online.subscribe(() => online.get() && wake())
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && wake(),
    )
    return () => {
      foreground.remove()
      unsubscribe()
      stop()
    }
  }, [queue])

  return (
    <QueueContext value={queue}>
      {children}
      {target && (
        <UploadSheet target={target} onClose={() => sheetTarget.set(null)} />
      )}
    </QueueContext>
  )
}
