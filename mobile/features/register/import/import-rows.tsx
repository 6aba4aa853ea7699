import { Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { Badge, Text } from '@/components/ui'
import { dotted, useCommonText } from '@/lib/i18n'
import { useImportText } from './import-text'
import { useImportFieldName } from './use-import-field-name'
import type { ReactNode } from 'react'
import type { ImportRow, ImportStatus } from '@portal/contract/client-import'
import type { Tone } from '@/components/ui'

const tones: Record<ImportStatus, Tone> = {
  new: 'good',
  changed: 'brand',
  unchanged: 'quiet',
  faulty: 'bad',
}

function ListedRow({ row }: { row: ImportRow }): ReactNode {
  const t = useImportText()
  const common = useCommonText()
  const nameOf = useImportFieldName()
  const books = row.book_type && common(`bookType.${row.book_type}`)
  const facts = [
    t('row', { row: row.row }),
    row.number,
    row.kind && common(`clientKind.${row.kind}`),
    row.defaulted ? t('byDefault', { value: books }) : books,
  ]
  const changes = row.changes?.map(({ field, from, to }) =>
    t('change', { label: nameOf(field), from: from || common('none'), to }),
  )
  const remark = row.message ?? changes?.join('\n')
  return (
    <Row
      title={row.name || t('noName')}
      subtitle={dotted(...facts)}
      value={
        <Badge tone={tones[row.status]} label={t(`status.${row.status}`)} />
      }
    >
      {remark && (
        <Text
          variant="small"
          tone={row.message ? 'bad' : 'ink'}
          className="-mt-1 web:first-letter:uppercase"
        >
          {remark}
        </Text>
      )}
    </Row>
  )
}

export function ImportRows({
  rows,
  header,
}: {
  rows: Array<ImportRow>
  header: ReactNode
}): ReactNode {
  return (
    <PagedList
      query={{ data: rows, error: null, refetch: () => Promise.resolve() }}
      keyOf={(row) => String(row.row)}
      header={header}
      empty={null}
      renderItem={(row) => <ListedRow row={row} />}
    />
  )
}
