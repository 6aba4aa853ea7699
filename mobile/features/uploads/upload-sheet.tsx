import { useState } from 'react'
import { categories } from '@portal/contract/enums'
import {
  Button,
  Chips,
  Notice,
  PeriodField,
  Progress,
  Sheet,
  Switch,
  Text,
} from '@/components/ui'
import { useCommonText } from '@/lib/i18n'
import { useOnline } from '@/lib/session'
import { DraftGrid } from './draft-grid'
import { canBecomePdf } from './queue/photos-to-pdf'
import { SourcePicker } from './source-picker'
import { useUploadsText } from './uploads-text'
import { useDraftBatch } from './use-draft-batch'
import { useTargetLabel } from './use-target-label'
import type { ReactNode } from 'react'
import type { Target } from './queue/upload'

const REFUSALS_SHOWN = 5

export function UploadSheet({
  target,
  onClose,
}: {
  target: Target
  onClose: () => void
}): ReactNode {
  const t = useUploadsText()
  const common = useCommonText()
  const isOnline = useOnline()
  const labelOf = useTargetLabel()
  const [category, setCategory] = useState(target.category)
  const [period, setPeriod] = useState(target.period ?? '')
  const [wantsPdf, setWantsPdf] = useState(false)
  const [triedToSend, setTriedToSend] = useState(false)
  const { drafts, copying, refusals, denied, isDropping, addFrom, send } =
    useDraftBatch({ ...target, category, period: period || undefined })
  const count = drafts.length
  const asOnePdf = wantsPdf && canBecomePdf(drafts)
  const saving = t('saving', { done: count, total: count + copying })

  async function confirmAndSend(): Promise<void> {
    setTriedToSend(true)
    if (!category) return
    await send(asOnePdf)
    onClose()
  }

  const footer =
    copying > 0 ? (
      <>
        <Text variant="small" tone="quiet">
          {saving}
        </Text>
        <Progress label={saving} value={count / (count + copying)} />
      </>
    ) : (
      count > 0 && (
        <>
          {triedToSend && !category && (
            <Notice tone="bad" message={t('chooseCategory')} />
          )}
          <Button
            icon="paper-plane-outline"
            label={asOnePdf ? t('sendPdf') : t('send', { count })}
            onPress={confirmAndSend}
          />
        </>
      )
    )

  return (
    <Sheet
      title={t('sheetTitle')}
      subtitle={labelOf(target)}
      onClose={onClose}
      footer={footer}
    >
      <SourcePicker
        onPick={addFrom}
        compact={count > 0}
        denied={denied}
        isDropping={isDropping}
      />
      {refusals.length > 0 && (
        <Notice
          tone="bad"
          title={t('notAdded', { count: refusals.length })}
          message={refusals.slice(0, REFUSALS_SHOWN).join('\n')}
        />
      )}
      {count > 0 && (
        <>
          <DraftGrid drafts={drafts} />
          <Chips
            label={t('category')}
            options={categories.map((value) => ({
              value,
              label: common(`category.${value}`),
            }))}
            value={category}
            onChange={setCategory}
          />
          {!target.request_id && (
            <PeriodField
              optional
              label={t('period')}
              value={period}
              onChange={setPeriod}
            />
          )}
          {canBecomePdf(drafts) && (
            <Switch
              label={t('onePdf')}
              hint={t('onePdfHint')}
              value={wantsPdf}
              onChange={setWantsPdf}
            />
          )}
        </>
      )}
      {!isOnline && (
        <Notice
          tone="waiting"
          icon="cloud-offline-outline"
          message={t('sendsLater')}
        />
      )}
    </Sheet>
  )
}
