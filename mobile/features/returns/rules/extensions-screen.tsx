import { useState } from 'react'
import { deleteExtension, listExtensions } from '@portal/contract/return-rules'
import { Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Badge, IconButton, Text } from '@/components/ui'
import { usePagedRead, useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { useCommonText, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { useReturnNames } from '../use-return-names'
import { ExtensionSheet } from './extension-sheet'
import { useRulesText } from './rules-text'
import type { ReactNode } from 'react'
import type { Extension } from '@portal/contract/return-rules'

export function ExtensionsScreen(): ReactNode {
  const t = useRulesText()
  const common = useCommonText()
  const format = useFormat()
  const names = useReturnNames()
  const isOwner = useProfile().role === 'owner'
  const extensions = usePagedRead(listExtensions, {})
  const write = useWrite(deleteExtension)
  const [adding, setAdding] = useState(false)

  async function remove(extension: Extension): Promise<void> {
    const message = t('removeEffect', {
      name: names.title(extension),
      day: format.day(extension.due_date),
    })
    if (
      await confirm({
        title: t('removeQuestion'),
        message,
        confirmLabel: common('remove'),
        destructive: true,
      })
    ) {
      await write.fire({ params: { id: extension.id } }, () =>
        toast.show(t('removed')),
      )
    }
  }

  return (
    <StackScreen
      title={t('extensions')}
      scroll={false}
      width="narrow"
      add={
        isOwner
          ? { label: t('addExtension'), onPress: () => setAdding(true) }
          : undefined
      }
    >
      <PagedList
        query={extensions}
        header={<Text tone="quiet">{t('extensionsHint')}</Text>}
        empty={t('noExtensions')}
        renderItem={(extension) => {
          const { standing_due_date, due_date, client_count: count } = extension
          return (
            <Row
              title={names.title(extension)}
              subtitle={extension.note}
              badges={
                <>
                  <Badge
                    tone="brand"
                    label={t('moved', {
                      from: format.shortDay(standing_due_date),
                      to: format.day(due_date),
                    })}
                  />
                  <Badge
                    label={
                      count === null ? t('everyone') : t('clients', { count })
                    }
                  />
                </>
              }
              trailing={
                isOwner && (
                  <IconButton
                    icon="trash-outline"
                    tone="quiet"
                    label={`${t('removeExtension')}: ${names.title(extension)}`}
                    onPress={() => remove(extension)}
                  />
                )
              }
            />
          )
        }}
      />
      {adding && <ExtensionSheet onClose={() => setAdding(false)} />}
    </StackScreen>
  )
}
