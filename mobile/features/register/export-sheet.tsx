import { exportClients } from '@portal/contract/clients'
import { sheetFormats, sheetMediaTypes } from '@portal/contract/sheets'
import { Button, Sheet } from '@/components/ui'
import { saveFile } from '@/lib/device/share'
import { today } from '@/lib/i18n'
import { useApi } from '@/lib/session'
import { useRegisterText } from './register-text'
import type { ReactNode } from 'react'
import type { ClientFilter } from '@portal/contract/clients'
import type { SheetFormat } from '@portal/contract/sheets'

export function ExportSheet({
  filter,
  onClose,
}: {
  filter: ClientFilter
  onClose: () => void
}): ReactNode {
  const t = useRegisterText()
  const api = useApi()

  async function save(format: SheetFormat): Promise<void> {
    const bytes = await api.call(exportClients, {
      query: { ...filter, format },
    })
    await saveFile({
      name: `${t('title')} ${today()}.${format}`,
      mime: sheetMediaTypes[format],
      bytes,
    })
    onClose()
  }

  return (
    <Sheet
      title={t('exportTitle')}
      subtitle={t('exportHint')}
      onClose={onClose}
    >
      {sheetFormats.map((format) => (
        <Button
          key={format}
          variant={format === 'xlsx' ? 'primary' : 'secondary'}
          icon="download-outline"
          label={t(`format.${format}`)}
          onPress={() => save(format)}
        />
      ))}
    </Sheet>
  )
}
