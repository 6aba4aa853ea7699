import { exportOffice } from '@portal/contract/office-export'
import { Row } from '@/components/data'
import { useDownload } from '@/lib/api/use-download'
import { confirm, toast } from '@/lib/feedback'
import { today } from '@/lib/i18n'
import { useOfficeExportText } from './office-export-text'
import type { ReactNode } from 'react'

/** For the owner, in settings and before closing the office. */
export function OfficeExportRow(): ReactNode {
  const t = useOfficeExportText()
  const download = useDownload()

  async function start(): Promise<void> {
    const agreed = await confirm({
      title: t('title'),
      message: t('question'),
      confirmLabel: t('download'),
    })
    if (!agreed) return
    const name = `${t('fileName')} ${today()}.zip`
    await download(exportOffice, {}, name).catch(toast.error)
  }

  return (
    <Row
      icon="download-outline"
      title={t('title')}
      subtitle={t('hint')}
      onPress={start}
    />
  )
}
