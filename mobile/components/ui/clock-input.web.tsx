import { useState } from 'react'
import { View } from 'react-native'
import { useCommonText, useFormat } from '@/lib/i18n'
import { Field, boxClass, inputClass } from './field'
import { Text } from './text'
import type { ReactNode } from 'react'
import type { ClockInputProps } from './clock-input'

// Without a maximum, the browser takes six-digit years.
const LAST_DAY = '2199-12-31'

export function ClockInput({
  mode,
  value,
  onChange,
  onBlur,
  min,
  max = LAST_DAY,
  ...field
}: ClockInputProps): ReactNode {
  const t = useCommonText()
  const format = useFormat()
  const [editing, setEditing] = useState(false)
  const inWords = value && mode === 'date' ? format.day(value) : value
  return (
    <Field {...field}>
      <View className={boxClass(field)}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ''}
          disabled={field.disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setEditing(true)}
          onBlur={() => {
            setEditing(false)
            onBlur?.()
          }}
          className={inputClass}
          {...(mode === 'date' && { min, max })}
        />
        {/* The browser writes a date in its own language, where 03/04 may be either month. */}
        {!editing && !field.disabled && (
          <View
            aria-hidden
            pointerEvents="none"
            className="absolute inset-y-1 left-2 right-[2.25rem] justify-center bg-paper pl-1"
          >
            <Text
              tone={value ? 'ink' : 'quiet'}
              numberOfLines={1}
              className="text-input"
            >
              {inWords || t('choose')}
            </Text>
          </View>
        )}
      </View>
    </Field>
  )
}
