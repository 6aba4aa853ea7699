import { Notice } from '@/components/ui'
import { InvoiceSheet } from '@/features/invoices/invoice-sheet'
import { toast } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'
import { useAssistantText } from './assistant-text'
import type { ReactNode } from 'react'
import type { InvoiceCells } from '@portal/domain/invoice-cells'
import type { DraftLine } from './draft-table'

interface DraftSheetProps {
  line: DraftLine
  /** Null removes the line. */
  onCorrect: (cells: InvoiceCells | null) => void
  onClose: () => void
}

export function DraftSheet({
  line,
  onCorrect,
  onClose,
}: DraftSheetProps): ReactNode {
  const t = useAssistantText()
  const common = useCommonText()

  function remove(): void {
    onCorrect(null)
    onClose()
    toast.show(t('drafts.removed'), { undo: () => onCorrect(line.cells) })
  }

  return (
    <InvoiceSheet
      showFaults={!line.unread}
      title={t('drafts.edit', { number: line.position + 1 })}
      initial={line.cells}
      submitLabel={common('done')}
      secondary={{
        label: common('remove'),
        variant: 'danger',
        onPress: remove,
      }}
      onSubmit={(_, cells) => onCorrect(cells)}
      onClose={onClose}
    >
      <Notice
        tone="quiet"
        title={t(`drafts.source.${line.draft.read_from}`)}
        message={line.draft.origin.replaceAll('\t', '  |  ')}
      />
    </InvoiceSheet>
  )
}
