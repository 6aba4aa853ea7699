import { router } from 'expo-router'
import { View } from 'react-native'
import { Row } from '@/components/data'
import { Button, Text } from '@/components/ui'
import { today, useFormat } from '@/lib/i18n'
import { isStillToPay } from './coming-payments'
import { useReturnsText } from './returns-text'
import { StandingBadge, useDateLine } from './standing'
import { useReturnNames } from './use-return-names'
import type { ReactNode } from 'react'
import type { Cell, CellWithFiles } from '@portal/contract/returns'

function Payment({ cell }: { cell: Cell }): ReactNode {
  const t = useReturnsText()
  const format = useFormat()
  const { amount, pay_by } = cell
  const isComing = isStillToPay(cell, today())
  if (amount === null) return <Text tone="quiet">{t('noAmount')}</Text>
  if (Number(amount) === 0)
    return (
      <Text variant="strong" tone="good">
        {t('nothingToPay')}
      </Text>
    )
  return (
    <View className="max-w-full">
      <Text variant="label" tone="quiet">
        {t(isComing ? 'toPay' : 'assessed')}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text selectable variant={isComing ? 'heading' : 'section'}>
          {format.money(amount)}
        </Text>
        {pay_by ? (
          <Text tone={isComing ? 'ink' : 'quiet'}>
            {t(isComing ? 'payBy' : 'paymentDay', { day: format.day(pay_by) })}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

/** A return as its client sees it: what was filed, what to pay and by when. */
export function ReturnCard({
  cell,
  highlighted,
}: {
  cell: CellWithFiles
  highlighted?: boolean
}): ReactNode {
  const t = useReturnsText()
  const format = useFormat()
  const title = useReturnNames().title(cell)
  const dateLine = useDateLine()
  const slips = cell.files.filter((file) => file.kind === 'slip')
  // The newest slip is the one to pay by.
  const files = [
    ...slips.reverse(),
    ...cell.files.filter((file) => file.kind === 'return'),
  ]
  return (
    <Row
      className={highlighted ? 'border-brand' : undefined}
      title={title}
      subtitle={dateLine(cell)}
      value={<StandingBadge cell={cell} />}
    >
      {cell.status === 'filed' && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Payment cell={cell} />
          <View className="max-w-full flex-row flex-wrap gap-2">
            {files.map(({ document_id, kind, corrected, filed_at }, index) => {
              const name =
                corrected && kind === 'return'
                  ? t('openCorrected')
                  : t(`open.${kind}`)
              const isOneOfSlips = kind === 'slip' && slips.length > 1
              const label =
                isOneOfSlips && filed_at
                  ? `${name} (${format.shortDay(filed_at)})`
                  : name
              return (
                <Button
                  key={document_id}
                  size="small"
                  variant={index === 0 ? 'tinted' : 'ghost'}
                  label={label}
                  accessibilityLabel={`${label}: ${title}`}
                  onPress={() =>
                    router.push(`/client/documents/${document_id}`)
                  }
                />
              )
            })}
          </View>
        </View>
      )}
    </Row>
  )
}
