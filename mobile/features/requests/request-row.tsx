import { Row } from '@/components/data'
import { categoryIcons } from '@/features/documents/category-icons'
import { RequestBadges } from './request-badges'
import { useSubject } from './request-looks'
import type { ReactNode } from 'react'
import type { DocumentRequest } from '@portal/contract/requests'
import type { RowProps } from '@/components/data/row'

interface RequestRowProps extends Partial<RowProps> {
  request: DocumentRequest
  /** For a list of several clients. */
  byClient?: boolean
}

export function RequestRow({
  request,
  byClient,
  ...row
}: RequestRowProps): ReactNode {
  const subject = useSubject()(request.category, request.period)
  return (
    <Row
      icon={categoryIcons[request.category]}
      title={byClient ? request.client_name : subject}
      subtitle={byClient ? subject : request.note}
      badges={<RequestBadges request={request} />}
      {...row}
    />
  )
}
