import { useState } from 'react'
import { View } from 'react-native'
import { importStatuses } from '@portal/contract/client-import'
import { bookTypes } from '@portal/contract/enums'
import { Card, Grid } from '@/components/data'
import {
  Button,
  Chips,
  Notice,
  PeriodField,
  Select,
  Text,
} from '@/components/ui'
import { lastMonth, useCommonText, useFormat } from '@/lib/i18n'
import { useRegisterText } from '../register-text'
import { ImportRows } from './import-rows'
import { useImportText } from './import-text'
import type { ReactNode } from 'react'
import type { ImportResult, ImportStatus } from '@portal/contract/client-import'
import type { ClientKind } from '@portal/contract/enums'
import type { ClientImport } from './use-client-import'

interface PreviewStepProps {
  flow: ClientImport
  result: ImportResult
}

function Defaults({ flow, result }: PreviewStepProps): ReactNode {
  const t = useImportText()
  const register = useRegisterText()
  const common = useCommonText()
  const period = useFormat().period(lastMonth())
  const booksOf = (kind: ClientKind): ReactNode =>
    result.rows.some((row) => row.defaulted && row.kind === kind) && (
      <Select
        label={t(`${kind}Books`)}
        options={bookTypes.map((value) => ({
          value,
          label: common(`bookType.${value}`),
        }))}
        value={flow.defaults[`${kind}_book_type`]}
        onChange={(value) =>
          void flow.setDefaults({ [`${kind}_book_type`]: value })
        }
      />
    )
  return (
    <Card>
      <Text variant="strong">{t('defaults')}</Text>
      <Grid columns={1} wideColumns={3}>
        {booksOf('company')}
        {booksOf('person')}
        <PeriodField
          label={register('field.track_from')}
          value={flow.defaults.track_from}
          onChange={(track_from) => void flow.setDefaults({ track_from })}
        />
      </Grid>
      {flow.defaults.track_from > lastMonth() && (
        <Notice tone="waiting" message={t('missesLastMonth', { period })}>
          <Button
            variant="secondary"
            size="small"
            label={t('trackLastMonth', { period })}
            onPress={() => flow.setDefaults({ track_from: lastMonth() })}
          />
        </Notice>
      )}
    </Card>
  )
}

export function PreviewStep({ flow, result }: PreviewStepProps): ReactNode {
  const t = useImportText()
  const common = useCommonText()
  const [shown, setShown] = useState<ImportStatus | null>(null)
  const rowsThatAre = (status: ImportStatus | null): ImportResult['rows'] =>
    result.rows.filter((row) => status === null || row.status === status)
  const options = [null, ...importStatuses]
    .map((value) => ({
      value,
      label: value ? t(`status.${value}`) : common('all'),
      count: rowsThatAre(value).length,
    }))
    .filter(({ value, count }) => count > 0 || value === shown)
  const skipped = result.columns.flatMap(({ field, sample, title }, index) =>
    !field && sample ? [title || t('column', { number: index + 1 })] : [],
  )

  return (
    <ImportRows
      rows={rowsThatAre(shown)}
      header={
        <>
          {result.unread_sheets > 0 && (
            <Notice tone="waiting" message={t('otherSheets')} />
          )}
          {result.created > 0 && <Defaults flow={flow} result={result} />}
          {skipped.length > 0 && (
            <View className="flex-row items-center gap-2">
              <Text
                variant="small"
                tone="quiet"
                numberOfLines={3}
                className="flex-1"
              >
                {t('skipped', { titles: skipped.join(', ') })}
              </Text>
              <Button
                variant="ghost"
                size="small"
                label={t('changeColumns')}
                accessibilityLabel={t('changeColumnsLabel')}
                onPress={() => flow.goTo('columns')}
              />
            </View>
          )}
          <Chips
            filter
            label={t('rows')}
            options={options}
            value={shown}
            onChange={setShown}
          />
        </>
      }
    />
  )
}
