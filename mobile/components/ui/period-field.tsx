import { useState } from 'react'
import {
  MONTHS,
  periodFor,
  periodOf,
  shiftPeriod,
  yearOf,
} from '@portal/domain/days'
import { today, useFormat } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { Box } from '../elements'
import { useKitText } from '../kit-text'
import { Button, IconButton } from './button'
import { PickerField } from './field'
import { Sheet } from './sheet'
import { Text } from './text'
import { Touchable } from './touchable'
import type { ReactNode } from 'react'
import type { Period } from '@portal/domain/days'
import type { FieldLabels } from './field'

interface Choice {
  label: string
  /** `YYYY-MM`, or empty. */
  value: Period | null | undefined
  onChange: (value: Period) => void
  min?: Period
  max?: Period
}

interface StepperProps<T> {
  value: T
  onChange: (value: T) => void
  className?: string
}

const stepperClass =
  'flex-row items-center justify-between rounded-control border border-line-strong bg-paper'

export function YearStepper({
  value,
  onChange,
  className,
}: StepperProps<number>): ReactNode {
  const t = useKitText()
  return (
    <Box className={cn(stepperClass, className)}>
      <IconButton
        icon="chevron-back"
        label={t('previousYear')}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="section" aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('nextYear')}
        onPress={() => onChange(value + 1)}
      />
    </Box>
  )
}

function MonthSheet({
  label,
  value,
  onChange,
  min,
  max,
  onClose,
}: Choice & { onClose: () => void }): ReactNode {
  const format = useFormat()
  const [year, setYear] = useState(yearOf(value || periodOf(today())))
  return (
    <Sheet title={label} onClose={onClose}>
      <YearStepper value={year} onChange={setYear} />
      <Box className="-m-1 flex-row flex-wrap">
        {MONTHS.map((month) => {
          const period = periodFor(year, month)
          return (
            <Box
              key={month}
              className={cn('p-1', isTextLarge() ? 'w-1/2' : 'w-1/3')}
            >
              <Button
                size="small"
                label={format.month(month)}
                accessibilityLabel={format.period(period)}
                variant={period === value ? 'primary' : 'secondary'}
                disabled={period < (min ?? period) || period > (max ?? period)}
                onPress={() => {
                  onChange(period)
                  onClose()
                }}
              />
            </Box>
          )
        })}
      </Box>
    </Sheet>
  )
}

export function PeriodField(
  props: Choice & FieldLabels & { placeholder?: string; disabled?: boolean },
): ReactNode {
  const format = useFormat()
  const [open, setOpen] = useState(false)
  return (
    <>
      <PickerField
        {...props}
        icon="calendar-outline"
        text={props.value && format.period(props.value)}
        onPress={() => setOpen(true)}
        onClear={props.optional ? () => props.onChange('') : undefined}
      />
      {open && <MonthSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}

/** The month that a screen shows, with a step to either side. */
export function PeriodStepper({
  className,
  ...choice
}: Choice & StepperProps<Period>): ReactNode {
  const t = useKitText()
  const format = useFormat()
  const [open, setOpen] = useState(false)
  const { label, min, max } = choice
  // A screen that keeps the month in its address hears late, and a second tap must go on from the first.
  const [asked, setAsked] = useState<Period>()
  if (asked === choice.value) setAsked(undefined)
  const value = asked ?? choice.value
  function onChange(next: Period): void {
    setAsked(next)
    choice.onChange(next)
  }
  return (
    <Box className={cn(stepperClass, className)}>
      <IconButton
        icon="chevron-back"
        label={t('previousMonth')}
        disabled={value === min}
        onPress={() => onChange(shiftPeriod(value, -1))}
      />
      <Touchable
        aria-label={`${label}: ${format.period(value)}`}
        onPress={() => setOpen(true)}
        className="min-h-11 min-w-32 grow items-center justify-center"
      >
        <Text variant="section">{format.period(value)}</Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={value === max}
        onPress={() => onChange(shiftPeriod(value, 1))}
      />
      {open && (
        <MonthSheet
          {...choice}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Box>
  )
}
