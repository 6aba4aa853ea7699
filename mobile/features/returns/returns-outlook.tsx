import { router } from 'expo-router'
import { View } from 'react-native'
import { getReturnOutlook } from '@portal/contract/return-table'
import { monthOf, periodOf } from '@portal/domain/days'
import { standingOf } from '@portal/domain/return-periods'
import { Card, EmptyState, QueryState, Row, Section } from '@/components/data'
import { Badge, Button, Progress, Text } from '@/components/ui'
import { useRead } from '@/lib/api'
import { thisMonth, today, useFormat } from '@/lib/i18n'
import { useReturnsText } from './returns-text'
import { STANDING_LOOK } from './standing'
import { useReturnNames } from './use-return-names'
import type { ReactNode } from 'react'
import type { Deadline } from '@portal/contract/return-table'

const WORKLIST = '/office/returns/worklist'
const DEADLINES_SHOWN = 3

const sum = (deadlines: Array<Deadline>, of: 'filed' | 'pending'): number =>
  deadlines.reduce((total, deadline) => total + (deadline[of] ?? 0), 0)

function MonthProgress({
  deadlines,
}: {
  deadlines: Array<Deadline>
}): ReactNode {
  const t = useReturnsText()
  const format = useFormat()
  const month = thisMonth()
  const ofMonth = deadlines.filter(
    (deadline) => periodOf(deadline.due_date) === month,
  )
  const filed = sum(ofMonth, 'filed')
  const total = filed + sum(ofMonth, 'pending')
  const label = t('outlook.thisMonth', { month: format.month(monthOf(month)) })
  return (
    total > 0 && (
      <Card className="gap-2">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{label}</Text>
          <Text tone="quiet">{t('outlook.progress', { filed, total })}</Text>
        </View>
        <Progress tone="good" label={label} value={filed / total} />
      </Card>
    )
  )
}

function Deadlines({ deadlines }: { deadlines: Array<Deadline> }): ReactNode {
  const t = useReturnsText()
  const format = useFormat()
  const names = useReturnNames()
  const coming = deadlines.filter(
    ({ pending, due_date }) => pending > 0 && due_date >= today(),
  )
  return (
    <View className="gap-2">
      <MonthProgress deadlines={deadlines} />
      {coming.slice(0, DEADLINES_SHOWN).map((deadline) => {
        const { type, period, due_date, pending } = deadline
        const look =
          STANDING_LOOK[standingOf({ status: 'pending', due_date }, today())]
        return (
          <Row
            key={due_date + type + period}
            title={names.title(deadline)}
            subtitle={format.longDay(due_date)}
            value={
              <Badge label={t('outlook.left', { count: pending })} {...look} />
            }
            onPress={() =>
              router.push(
                `${WORKLIST}?month=${periodOf(due_date)}&type=${type}`,
              )
            }
          />
        )
      })}
      {coming.length === 0 && <EmptyState message={t('outlook.none')} />}
    </View>
  )
}

/** For the office's home: the month's progress and the next deadlines. */
export function ReturnsOutlook(): ReactNode {
  const t = useReturnsText()
  const outlook = useRead(getReturnOutlook, {})
  return (
    <Section
      title={t('outlook.title')}
      icon="checkmark-done-circle-outline"
      action={
        <Button
          variant="ghost"
          size="small"
          label={t('outlook.worklist')}
          onPress={() => router.push(WORKLIST)}
        />
      }
    >
      <QueryState query={outlook}>
        {({ items }) => <Deadlines deadlines={items} />}
      </QueryState>
    </Section>
  )
}
