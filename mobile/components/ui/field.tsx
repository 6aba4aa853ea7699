import { useCommonText } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { Box } from '../elements'
import { useKitText } from '../kit-text'
import { IconButton } from './button'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'
import type { ReactNode } from 'react'
import type { IconName } from './icon'

export interface FieldLabels {
  label: string
  hint?: string
  error?: string
  /** Says so beside the label, and lets a chosen value be cleared. */
  optional?: boolean
  /** Keeps the label for screen readers only, as in a filter bar or a table. */
  hideLabel?: boolean
  className?: string
}

export interface FieldProps<T> extends FieldLabels {
  value: T
  onChange: (value: T) => void
  onBlur?: () => void
  disabled?: boolean
}

/** A label above a control, with its hint or its error below. */
export function Field({
  label,
  hint,
  error,
  optional,
  hideLabel,
  className,
  children,
}: FieldLabels & { children: ReactNode }): ReactNode {
  const t = useCommonText()
  return (
    <Box className={cn('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="label" tone="quiet">
          {label}
          {optional && (
            <Text variant="small" tone="quiet">{` (${t('optional')})`}</Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Text
          role="alert"
          variant="small"
          tone="bad"
          className="web:first-letter:uppercase"
        >
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Box>
  )
}

/** The outline that all fields share. */
export function boxClass({
  error,
  disabled,
}: {
  error?: string
  disabled?: boolean
}): string {
  return cn(
    'min-h-12 flex-row items-center rounded-control border bg-paper',
    error ? 'border-bad' : 'border-line-strong web:focus-within:border-brand',
    disabled && 'bg-quiet-tint',
  )
}

export const inputClass =
  'min-h-[46px] min-w-0 flex-1 bg-transparent px-3 font-sans text-input text-ink web:outline-none'

interface PickerFieldProps extends FieldLabels {
  /** The chosen value in words. */
  text: string | null | undefined
  placeholder?: string
  icon?: IconName
  disabled?: boolean
  onPress: () => void
  onClear?: () => void
}

/** A field that opens a chooser. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactNode {
  const t = useKitText()
  const common = useCommonText()
  const shown = text || (placeholder ?? common('choose'))
  return (
    <Field {...field}>
      <Box className={boxClass(field)}>
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          disabled={field.disabled}
          onPress={onPress}
          className="min-h-[46px] min-w-0 flex-1 flex-row items-center gap-2 rounded-control px-3"
        >
          <Text
            tone={text ? 'ink' : 'quiet'}
            numberOfLines={1}
            className="min-w-0 flex-1 text-input"
          >
            {shown}
          </Text>
          <Icon name={icon} size={18} tone="quiet" />
        </Touchable>
        {text && onClear ? (
          <IconButton
            icon="close"
            tone="quiet"
            label={t('clearField', { label: field.label })}
            onPress={onClear}
          />
        ) : null}
      </Box>
    </Field>
  )
}
