import { Row } from '@/components/data'
import { dotted, useCommonText } from '@/lib/i18n'
import { useClientsText } from './clients-text'
import type { ReactNode } from 'react'
import type { ClientSummary } from '@portal/contract/clients'
import type { RowProps } from '@/components/data/row'

export function ClientRow({
  client,
  ...row
}: { client: ClientSummary } & Omit<
  RowProps,
  'title' | 'subtitle'
>): ReactNode {
  const t = useClientsText()
  const common = useCommonText()
  const facts = [
    client.national_id
      ? t('nationalId', { number: client.national_id })
      : t('taxNo', { number: client.tax_no }),
    client.tax_office,
    common(`bookType.${client.book_type}`),
  ]
  return <Row title={client.name} subtitle={dotted(...facts)} {...row} />
}
