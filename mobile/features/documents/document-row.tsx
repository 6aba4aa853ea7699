import { router } from 'expo-router'
import { dayAt } from '@portal/domain/days'
import { Row } from '@/components/data'
import { Badge, Text } from '@/components/ui'
import { dotted, useFormat } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { viewerHref } from './document-links'
import { useDocumentWords } from './document-words'
import { Thumbnail } from './thumbnail'
import type { ReactNode } from 'react'
import type { ClientDocument, DocumentFilter } from '@portal/contract/documents'
import type { RowProps } from '@/components/data/row'

interface DocumentRowProps extends Partial<RowProps> {
  document: ClientDocument
  /** Of the list that the row stands in. The viewer steps through that list. */
  filter: DocumentFilter
  showClient?: boolean
}

export function DocumentRow({
  document,
  filter,
  showClient,
  ...row
}: DocumentRowProps): ReactNode {
  const words = useDocumentWords()
  const format = useFormat()
  const home = useHome()
  const marks = words.marks(document)
  const about = dotted(
    words.filing(document),
    format.relativeDay(dayAt(document.uploaded_at)),
  )
  return (
    <Row
      title={document.file_name}
      subtitle={showClient ? `${document.client_name}\n${about}` : about}
      leading={<Thumbnail document={document} />}
      badges={
        marks.length > 0 && (
          <>
            {marks.map((mark) => (
              <Badge key={mark.label} {...mark} />
            ))}
            {document.reject_reason ? (
              <Text variant="small" tone="bad" className="shrink self-center">
                {document.reject_reason}
              </Text>
            ) : null}
          </>
        )
      }
      onPress={() => router.push(viewerHref(home, document.id, filter))}
      {...row}
    />
  )
}
