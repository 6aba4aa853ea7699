import { useState } from 'react'
import { View } from 'react-native'
import { Grid, Section } from '@/components/data'
import { Button, Sheet, Text, Touchable } from '@/components/ui'
import { useCommonText, useFormat } from '@/lib/i18n'
import { useDiscard } from './unsent-questions'
import { UploadPreview } from './upload-preview'
import { useUploadsText } from './uploads-text'
import { useQueue } from './use-queue'
import type { ReactNode } from 'react'
import type { Upload } from './queue/upload'

/** Two lines, the last cell of which leads to the rest. */
const CELLS = 8

/** The chosen files. A tap shows one large, to check that it can be read or to remove it. */
export function DraftGrid({
  drafts,
}: {
  drafts: ReadonlyArray<Upload>
}): ReactNode {
  const t = useUploadsText()
  const common = useCommonText()
  const format = useFormat()
  const { ledger } = useQueue()
  const discard = useDiscard()
  const [showsAll, setShowsAll] = useState(false)
  const [openId, setOpenId] = useState<string>()
  const open = drafts.find(({ id }) => id === openId)
  const shown =
    showsAll || drafts.length <= CELLS ? drafts : drafts.slice(0, CELLS - 1)

  return (
    <Section
      title={t('chosen', { count: drafts.length })}
      action={
        <Button
          variant="ghost"
          size="small"
          label={drafts.length > 1 ? t('removeAll') : common('remove')}
          onPress={() => discard(drafts)}
        />
      }
    >
      <Grid columns={4} wideColumns={4}>
        {shown.map((draft) => (
          <Touchable
            key={draft.id}
            aria-label={t('previewFile', { name: draft.name })}
            onPress={() => setOpenId(draft.id)}
          >
            <UploadPreview
              upload={draft}
              fit="cover"
              className="aspect-square"
            />
          </Touchable>
        ))}
        {shown.length < drafts.length && (
          <Touchable
            aria-label={t('showRest', { count: drafts.length - shown.length })}
            onPress={() => setShowsAll(true)}
          >
            <View className="aspect-square items-center justify-center rounded-control bg-brand-tint">
              <Text
                variant="section"
                tone="brand"
              >{`+${drafts.length - shown.length}`}</Text>
            </View>
          </Touchable>
        )}
      </Grid>
      {open && (
        <Sheet
          title={open.name}
          subtitle={format.size(open.size)}
          scroll={false}
          size="large"
          onClose={() => setOpenId(undefined)}
          footer={
            <Button
              variant="danger"
              icon="trash-outline"
              label={common('remove')}
              onPress={() => ledger.remove(open)}
            />
          }
        >
          <UploadPreview
            upload={open}
            fit="contain"
            className="mx-4 mb-4 flex-1"
          />
        </Sheet>
      )}
    </Section>
  )
}
