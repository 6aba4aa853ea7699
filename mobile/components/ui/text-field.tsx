import { useState } from 'react'
import { TextInput } from 'react-native'
import { cn } from '@/lib/theme/cn'
import { colors } from '@/lib/theme/tokens'
import { Box } from '../elements'
import { useKitText } from '../kit-text'
import { IconButton } from './button'
import { Field, boxClass, inputClass } from './field'
import { Icon } from './icon'
import type { ReactNode, Ref } from 'react'
import type { TextInputProps } from 'react-native'
import type { FieldProps } from './field'
import type { IconName } from './icon'

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const

/** The keypad and the autofill that each kind of text needs. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  code: { ...verbatim, autoComplete: 'one-time-code' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>

interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, keyof FieldProps<string>> {
  kind?: keyof typeof kinds
  icon?: IconName
  /** A button or a unit at the field's end. */
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  hint,
  error,
  optional,
  hideLabel,
  className,
  onChange,
  disabled,
  kind = 'text',
  icon,
  trailing,
  ...input
}: TextFieldProps): ReactNode {
  const t = useKitText()
  const [revealed, setRevealed] = useState(false)
  const isSecret = kind === 'password' || kind === 'newPassword'
  return (
    <Field {...{ label, hint, error, optional, hideLabel, className }}>
      <Box className={cn(boxClass({ error, disabled }), icon && 'pl-3')}>
        {icon && <Icon name={icon} size={18} tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          onChangeText={onChange}
          secureTextEntry={isSecret && !revealed}
          placeholderTextColor={colors.quiet.DEFAULT}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={cn(
            inputClass,
            input.multiline && 'min-h-24 py-3',
            icon && 'pl-2',
          )}
          {...kinds[kind]}
          {...input}
        />
        {isSecret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            tone="quiet"
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </Box>
    </Field>
  )
}

type NumberFieldProps = FieldProps<number | null> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'kind'>

/** A whole number. Amounts stay text: use `kind="decimal"`. */
export function NumberField({
  value,
  onChange,
  ...field
}: NumberFieldProps): ReactNode {
  return (
    <TextField
      kind="digits"
      maxLength={9}
      value={value === null ? '' : String(value)}
      onChange={(text) => {
        if (/^\d*$/.test(text)) onChange(text ? Number(text) : null)
      }}
      {...field}
    />
  )
}

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'value' | 'onChange' | 'autoFocus' | 'className' | 'onSubmitEditing'
> {
  /** Says what can be searched for. It is the placeholder too. */
  label: string
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const t = useKitText()
  return (
    <TextField
      hideLabel
      icon="search-outline"
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      maxLength={100}
      {...verbatim}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="quiet"
            label={t('clearSearch')}
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  )
}
