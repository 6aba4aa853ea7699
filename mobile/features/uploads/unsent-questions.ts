import { confirm } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'
import { useUploadsText } from './uploads-text'
import { useQueue, useUploads } from './use-queue'
import type { Upload } from './queue/upload'

/** Gives a check to await before signing out or switching company. It asks only if files are unsent. */
export function useConfirmSignOut(): (
  how?: 'signOut' | 'switch',
) => Promise<boolean> {
  const t = useUploadsText()
  const count = useUploads().filter(({ state }) => state !== 'received').length
  return async (how = 'signOut') =>
    count === 0 ||
    confirm({
      title: t('leaving.title', { count }),
      message: t(`leaving.${how}`),
      confirmLabel: t(`leaving.${how}Anyway`),
      cancelLabel: t('leaving.stay'),
    })
}

/** Removes unsent files, after asking. */
export function useDiscard(): (
  uploads: ReadonlyArray<Upload>,
) => Promise<void> {
  const t = useUploadsText()
  const common = useCommonText()
  const { ledger } = useQueue()
  return async (uploads) => {
    const sure = await confirm({
      title: t('discard.title', { count: uploads.length }),
      message: t('discard.message'),
      confirmLabel: common('remove'),
      destructive: true,
    })
    if (sure) await Promise.all(uploads.map(ledger.remove))
  }
}
