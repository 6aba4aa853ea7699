import { router } from 'expo-router'
import { dayAt } from '@portal/domain/days'
import { Row } from '@/components/data'
import { dotted, useFormat } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { useDocumentsText } from './documents-text'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'

export function TaxCertificateRow({
  certificate,
}: {
  certificate: ClientDocument | null | undefined
}): ReactNode {
  const t = useDocumentsText()
  const format = useFormat()
  const home = useHome()
  if (!certificate) return null
  const { id, file_name, uploaded_at } = certificate
  return (
    <Row
      icon="ribbon-outline"
      tone="brand"
      title={t('taxCertificate')}
      subtitle={dotted(file_name, format.day(dayAt(uploaded_at)))}
      onPress={() => router.push(`${home}/documents/${id}`)}
    />
  )
}
