import { updateClient } from '@portal/contract/clients'
import { Button, Notice } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { useRegisterText } from './register-text'
import type { ReactNode } from 'react'
import type { Client } from '@portal/contract/clients'

function useSetArchived(id: string): (archived: boolean) => Promise<void> {
  const t = useRegisterText()
  const update = useWrite(updateClient)
  return (archived) =>
    update.fire({ params: { id }, body: { archived } }, () =>
      toast.show(t(archived ? 'archivedDone' : 'restoredDone')),
    )
}

export function ArchiveButton({ client }: { client: Client }): ReactNode {
  const t = useRegisterText()
  const setArchived = useSetArchived(client.id)

  async function archive(): Promise<void> {
    const confirmed = await confirm({
      title: t('archiveTitle', { name: client.name }),
      message: t('archiveHint'),
      confirmLabel: t('archive'),
    })
    if (confirmed) await setArchived(true)
  }

  return (
    <Button
      variant="danger"
      icon="archive-outline"
      label={t('archive')}
      onPress={archive}
      className="lg:self-start"
    />
  )
}

export function ArchivedNotice({ client }: { client: Client }): ReactNode {
  const t = useRegisterText()
  const setArchived = useSetArchived(client.id)
  return (
    <Notice tone="quiet" icon="archive-outline" message={t('archivedNotice')}>
      <Button
        variant="secondary"
        size="small"
        label={t('restore')}
        onPress={() => setArchived(false)}
      />
    </Notice>
  )
}
