import { importFields } from '@portal/contract/client-import'
import { Grid } from '@/components/data'
import { Select, Text } from '@/components/ui'
import { useImportText } from './import-text'
import { useImportFieldName } from './use-import-field-name'
import type { ReactNode } from 'react'
import type { ImportColumn } from '@portal/contract/client-import'

interface ColumnsStepProps {
  columns: Array<ImportColumn>
  onChange: (columns: Array<ImportColumn>) => void
}

export function ColumnsStep({
  columns,
  onChange,
}: ColumnsStepProps): ReactNode {
  const t = useImportText()
  const nameOf = useImportFieldName()
  const options = [
    { value: null, label: t('skip') },
    ...importFields.map((value) => ({ value, label: nameOf(value) })),
  ]
  return (
    <>
      <Text tone="quiet">{t('columnsHint')}</Text>
      <Grid columns={1} wideColumns={2}>
        {columns.map(
          (column, index) =>
            (column.title !== '' || column.sample !== '') && (
              <Select
                key={index}
                label={column.title || t('column', { number: index + 1 })}
                hint={column.sample && t('example', { sample: column.sample })}
                options={options}
                value={column.field}
                onChange={(field) =>
                  onChange(
                    columns.map((other) =>
                      other === column ? { ...column, field } : other,
                    ),
                  )
                }
              />
            ),
        )}
      </Grid>
    </>
  )
}
