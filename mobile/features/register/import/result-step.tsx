import { router } from 'expo-router'
import { Section } from '@/components/data'
import { Button, Notice } from '@/components/ui'
import { ImportRows } from './import-rows'
import { useImportText } from './import-text'
import type { ReactNode } from 'react'
import type { ImportResult } from '@portal/contract/client-import'

export function ResultStep({ result }: { result: ImportResult }): ReactNode {
  const t = useImportText()
  const counts = (['created', 'updated', 'unchanged'] as const)
    .filter((outcome) => result[outcome] > 0)
    .map((outcome) => t(`done.${outcome}`, { count: result[outcome] }))
  const faulty = result.rows.filter(({ status }) => status === 'faulty')
  return (
    <ImportRows
      rows={faulty}
      header={
        <>
          <Notice
            tone="good"
            title={t('doneTitle')}
            message={`${counts.join(', ')}.`}
          >
            <Button
              variant="secondary"
              size="small"
              label={t('finish')}
              onPress={() => router.dismissTo('/office/clients')}
            />
          </Notice>
          {faulty.length > 0 && (
            <Section
              icon="alert-circle-outline"
              title={t('faultyTitle', { count: faulty.length })}
              hint={t('faultyHint')}
              className="pt-3"
            />
          )}
        </>
      }
    />
  )
}
