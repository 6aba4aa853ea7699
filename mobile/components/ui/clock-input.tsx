import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Platform } from 'react-native'
import { OFFICE_ZONE, dayAt, instantOf, timeAt } from '@portal/domain/days'
import { today, useCommonText, useFormat, useLanguage } from '@/lib/i18n'
import { Button } from './button'
import { PickerField } from './field'
import { Sheet } from './sheet'
import type { ReactNode } from 'react'
import type { Day } from '@portal/domain/days'
import type { FieldLabels } from './field'

export interface ClockInputProps extends FieldLabels {
  mode: 'date' | 'time'
  /** Empty while nothing is chosen. */
  value: string | null | undefined
  onChange: (value: string) => void
  onBlur?: () => void
  disabled?: boolean
  min?: Day
  max?: Day
}

/** The system's date or time picker, on Istanbul's clock. */
export function ClockInput({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: ClockInputProps): ReactNode {
  const t = useCommonText()
  const format = useFormat()
  const language = useLanguage()
  const [draft, setDraft] = useState<Date | null>(null)
  const isDate = mode === 'date'
  const choose = (date: Date): void =>
    onChange(isDate ? dayAt(date) : timeAt(date))
  const limits = {
    mode,
    timeZoneName: OFFICE_ZONE,
    minimumDate: min ? instantOf(min) : undefined,
    maximumDate: max ? instantOf(max, '23:59') : undefined,
  }

  function open(): void {
    const start = isDate
      ? instantOf(value || today(), '12:00')
      : instantOf(today(), value || '09:00')
    if (Platform.OS === 'ios') return setDraft(start)
    DateTimePickerAndroid.open({
      ...limits,
      value: start,
      is24Hour: true,
      onValueChange: (_, date) => choose(date),
    })
  }

  return (
    <>
      <PickerField
        {...field}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        text={value && isDate ? format.day(value) : value}
        onPress={open}
        onClear={field.optional ? () => onChange('') : undefined}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={
            <Button
              label={t('done')}
              onPress={() => {
                choose(draft)
                setDraft(null)
              }}
            />
          }
        >
          <DateTimePicker
            {...limits}
            value={draft}
            locale={language}
            display={isDate ? 'inline' : 'spinner'}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  )
}
