import { router } from 'expo-router'
import { attachReturnFile } from '@portal/contract/return-import'
import { detachReturnFile } from '@portal/contract/return-marking'
import { Row, Section } from '@/components/data'
import { Button, IconButton } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { pickFiles } from '@/lib/device/pick-files'
import { toast } from '@/lib/feedback'
import { dotted, useFormat } from '@/lib/i18n'
import { useReturnsText } from '../returns-text'
import { useCellText } from './cell-text'
import { useUndo } from './use-undo'
import type { ReactNode } from 'react'
import type { Cell, CellWithFiles } from '@portal/contract/returns'

interface CellFilesProps {
  cell: CellWithFiles
  onChanged: (cell: Cell) => void
  /** Closes the sheet, which would otherwise cover the viewer. */
  onLeave: () => void
}

export function CellFiles({
  cell,
  onChanged,
  onLeave,
}: CellFilesProps): ReactNode {
  const t = useCellText()
  const shared = useReturnsText()
  const format = useFormat()
  const attach = useWrite(attachReturnFile)
  const detach = useWrite(detachReturnFile)
  const { announce } = useUndo()

  async function chooseAndAttach(): Promise<void> {
    const files = await pickFiles({ types: ['application/pdf'] })
    if (files.length === 0) return
    // For a scan, whose text cannot say which it is.
    const kind = cell.files.some((file) => file.kind === 'slip')
      ? 'return'
      : 'slip'
    onChanged(
      await attach.run(
        { params: { id: cell.id } },
        { files, fields: { kind } },
      ),
    )
    toast.show(t('attached'))
  }

  const remove = (document_id: string): Promise<void> =>
    detach.fire(
      { params: { id: cell.id, document_id } },
      ({ change_id, items }) => {
        items.forEach(onChanged)
        announce(t('detached'), change_id, onLeave)
      },
    )

  return (
    <Section
      title={t('files')}
      hint={cell.files.length === 0 ? t('noFiles') : undefined}
      className="gap-2 pt-1"
      action={
        <Button
          variant="ghost"
          size="small"
          icon="attach"
          label={t('attach')}
          onPress={chooseAndAttach}
        />
      }
    >
      {cell.files.map(
        ({ document_id, file_name, kind, corrected, filed_at }) => (
          <Row
            key={document_id}
            title={dotted(
              shared(`kind.${kind}`),
              corrected && shared('corrected'),
              filed_at && format.day(filed_at),
            )}
            subtitle={file_name}
            onPress={() => {
              onLeave()
              router.push(`/office/documents/${document_id}`)
            }}
            trailing={
              <IconButton
                icon="trash-outline"
                tone="quiet"
                label={t('detach', { name: file_name })}
                onPress={() => remove(document_id)}
              />
            }
          />
        ),
      )}
    </Section>
  )
}
