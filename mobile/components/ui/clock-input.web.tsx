import { View } from 'react-native'
import { Field, boxClass, inputClass } from './field'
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
          onBlur={onBlur}
          className={inputClass}
          {...(mode === 'date' && { min, max })}
        />
      </View>
    </Field>
  )
}
