import { router } from 'expo-router'
import { StepScreen } from '@/components/layout'
import { Text } from '@/components/ui'
import { pickFiles } from '@/lib/device/pick-files'
import { useDroppedFiles } from '@/lib/device/use-dropped-files'
import { toast } from '@/lib/feedback'
import { ColumnsStep } from './columns-step'
import { FileStep } from './file-step'
import { useImportText } from './import-text'
import { PreviewStep } from './preview-step'
import { ResultStep } from './result-step'
import { importSteps, useClientImport } from './use-client-import'
import type { ComponentProps, ReactNode } from 'react'
import type { LocalFile } from '@/lib/device/local-file'
import type { ImportStep } from './use-client-import'

// Extensions only: phones disagree on a CSV file's media type, so there any file can be chosen.
const FILE_TYPES = ['.xlsx', '.csv', '.txt', '.xls']

export function ImportScreen(): ReactNode {
  const t = useImportText()
  const flow = useClientImport()
  const { step, file, columns, result, isBusy } = flow
  const take = ([chosen]: Array<LocalFile>): void =>
    void (chosen && flow.chooseFile(chosen))
  const choose = (): void =>
    void pickFiles({ types: FILE_TYPES }).then(take, toast.error)
  const isDropping = useDroppedFiles(take, step === 'file')
  const good = result ? result.created + result.updated : 0
  const faulty = result?.errors.length ?? 0

  const buttons: Record<ImportStep, ComponentProps<typeof StepScreen>['next']> =
    {
      file: {
        label: t(isBusy ? 'reading' : file ? 'chooseAnother' : 'choose'),
        icon: 'folder-open-outline',
        onPress: choose,
      },
      columns: { onPress: flow.preview },
      preview: {
        label: t('confirm', { count: good }),
        disabled: good === 0,
        onPress: flow.confirm,
      },
      result: {
        label: t('invite'),
        icon: 'mail-outline',
        onPress: () => router.replace('/office/clients/invite'),
      },
    }

  return (
    <StepScreen
      title={t('title')}
      subtitle={file?.name}
      steps={importSteps.map((name) => t(`step.${name}`))}
      step={importSteps.indexOf(step)}
      onStep={
        step === 'result' || isBusy
          ? undefined
          : (index) => flow.goTo(importSteps[index] ?? 'file')
      }
      next={{ ...buttons[step], busy: isBusy }}
      error={flow.error}
      scroll={step === 'file' || step === 'columns'}
      summary={
        step === 'preview' &&
        faulty > 0 && (
          <Text variant="small" tone="bad">
            {t('leftOut', { count: faulty })}
          </Text>
        )
      }
    >
      {step === 'file' && (
        <FileStep isDropping={isDropping} onChoose={choose} />
      )}
      {step === 'columns' && columns && (
        <ColumnsStep columns={columns} onChange={flow.setColumns} />
      )}
      {step === 'preview' && result && (
        <PreviewStep flow={flow} result={result} />
      )}
      {step === 'result' && result && <ResultStep result={result} />}
    </StepScreen>
  )
}
