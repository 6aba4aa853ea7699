import { useState } from 'react'
import { View } from 'react-native'
import {
  discardReviewFiles,
  reviewStates,
} from '@portal/contract/return-import'
import { Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { Badge, IconButton, Tabs, Text } from '@/components/ui'
import { useReturnsText } from '@/features/returns/returns-text'
import { useReturnNames } from '@/features/returns/use-return-names'
import { useWrite } from '@/lib/api'
import { dotted, useFormat } from '@/lib/i18n'
import { useFolderText } from './folder-text'
import { MatchSheet } from './match-sheet'
import { UntrackedNotice } from './untracked-notice'
import type { ReactNode } from 'react'
import type { ReviewItem, ReviewState } from '@portal/contract/return-import'
import type { Read } from '@/lib/api'

function ReviewRow({
  item,
  onOpen,
}: {
  item: ReviewItem
  onOpen: () => void
}): ReactNode {
  const t = useFolderText()
  const shared = useReturnsText()
  const format = useFormat()
  const names = useReturnNames()
  const discard = useWrite(discardReviewFiles)
  const { state, reason, kind, type, period, amount, file_name } = item
  const client = item.return_id ? item.clients[0]?.name : undefined
  const facts = [
    type && period && names.title({ type, period }),
    kind && shared(`kind.${kind}`),
    item.corrected && shared('corrected'),
    !client && item.tax_id,
  ]
  const hasPreview = reason !== 'not_pdf' && reason !== 'too_large'
  return (
    <Row
      title={client ?? file_name}
      subtitle={dotted(...facts)}
      badges={
        reason && (
          <Badge
            tone={state === 'doubtful' ? 'waiting' : 'quiet'}
            label={t(`reason.${reason}`)}
          />
        )
      }
      value={
        state === 'sure' && (
          <View className="items-end gap-0.5">
            {kind === 'slip' &&
              (amount ? (
                <Text variant="strong">{format.money(amount)}</Text>
              ) : (
                <Badge tone="waiting" label={t('noAmount')} />
              ))}
            <Text variant="small" tone="quiet">
              {item.filed_at && format.shortDay(item.filed_at)}
            </Text>
          </View>
        )
      }
      onPress={hasPreview ? onOpen : undefined}
      trailing={
        !hasPreview && (
          <IconButton
            icon="close"
            tone="quiet"
            label={t('leaveOutFile', { name: file_name })}
            onPress={() => discard.fire({ body: { ids: [item.id] } })}
          />
        )
      }
    />
  )
}

interface ReviewListProps {
  review: Omit<Read<unknown>, 'data'>
  items: Array<ReviewItem>
}

export function ReviewList({ review, items }: ReviewListProps): ReactNode {
  const t = useFolderText()
  const [chosen, setChosen] = useState<ReviewState>()
  const [opened, setOpened] = useState<ReviewItem>()
  const groups = reviewStates
    .map((state) => ({
      state,
      members: items.filter((item) => item.state === state),
    }))
    .filter(({ members }) => members.length > 0)
  const shown = groups.find(({ state }) => state === chosen) ?? groups[0]
  if (!shown) return null
  return (
    <>
      <Tabs
        label={t('groups')}
        options={groups.map(({ state, members }) => ({
          value: state,
          label: t(`group.${state}`),
          count: members.length,
        }))}
        value={shown.state}
        onChange={setChosen}
        className="mx-4 mb-2"
      />
      <PagedList
        key={shown.state}
        query={{ ...review, data: shown.members }}
        header={
          <>
            <UntrackedNotice items={shown.members} />
            <Text variant="small" tone="quiet">
              {t(`groupHint.${shown.state}`)}
            </Text>
          </>
        }
        footer={
          <Text variant="small" tone="quiet">
            {t('keptADay')}
          </Text>
        }
        empty={null}
        renderItem={(item) => (
          <ReviewRow item={item} onOpen={() => setOpened(item)} />
        )}
      />
      {opened && (
        <MatchSheet item={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  )
}
