import { getImportTemplate } from '@portal/contract/client-import'
import { sheetMediaTypes } from '@portal/contract/sheets'
import { Section } from '@/components/data'
import { Button, IconBox, Text, Touchable } from '@/components/ui'
import { saveFile } from '@/lib/device/share'
import { useApi } from '@/lib/session'
import { cn } from '@/lib/theme/cn'
import { useImportText } from './import-text'
import type { ReactNode } from 'react'

interface FileStepProps {
  isDropping: boolean
  onChoose: () => void
}

export function FileStep({ isDropping, onChoose }: FileStepProps): ReactNode {
  const t = useImportText()
  const api = useApi()

  async function saveTemplate(): Promise<void> {
    const bytes = await api.call(getImportTemplate, {})
    await saveFile({
      name: `${t('templateName')}.xlsx`,
      mime: sheetMediaTypes.xlsx,
      bytes,
    })
  }

  return (
    <>
      <Touchable
        onPress={onChoose}
        className={cn(
          'items-center gap-2 rounded-control border border-dashed px-4 py-8',
          isDropping
            ? 'border-brand bg-brand-tint'
            : 'border-line-strong bg-canvas',
        )}
      >
        <IconBox name="push-outline" tone="brand" />
        <Text variant="section" className="text-center">
          {t(isDropping ? 'dropHere' : 'dropTitle')}
        </Text>
        <Text tone="quiet" className="max-w-[420px] text-center">
          {t('dropHint')}
        </Text>
        <Text variant="small" tone="quiet">
          {t('limits')}
        </Text>
      </Touchable>
      <Section
        icon="grid-outline"
        title={t('templateTitle')}
        hint={t('templateHint')}
      >
        <Button
          variant="secondary"
          size="small"
          icon="download-outline"
          label={t('template')}
          className="self-start"
          onPress={saveTemplate}
        />
      </Section>
    </>
  )
}
