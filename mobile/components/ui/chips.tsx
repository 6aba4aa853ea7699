import { ScrollView } from 'react-native'
import { cn } from '@/lib/theme/cn'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { Box } from '../elements'
import { Field } from './field'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'
import type { ReactNode } from 'react'
import type { FieldLabels } from './field'
import type { IconName } from './icon'

export interface Option<T> {
  value: T
  label: string
  icon?: IconName
  count?: number
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  onPress: () => unknown
  /** Left out for a chip that only acts, such as a suggestion. */
  selected?: boolean
  role?: 'radio' | 'checkbox'
  disabled?: boolean
}

export function Chip({
  label,
  icon,
  count,
  selected,
  role = 'checkbox',
  ...props
}: ChipProps): ReactNode {
  const tone = selected ? 'brand' : 'ink'
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      className="min-h-11 max-w-full justify-center rounded-full"
      {...props}
    >
      <Box
        className={cn(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-brand bg-brand-tint' : 'border-line bg-paper',
          props.disabled && 'opacity-50',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant={selected ? 'strong' : 'body'}
          tone={tone}
          className="shrink"
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" tone={selected ? 'brand' : 'quiet'}>
            {count}
          </Text>
        )}
      </Box>
    </Touchable>
  )
}

interface GroupProps<T> extends FieldLabels {
  options: ReadonlyArray<Option<T>>
  disabled?: boolean
  /** One line that scrolls on a phone, without a visible label: a list's filter. */
  filter?: boolean
}

function ChipGroup({
  role,
  filter,
  children,
  ...field
}: FieldLabels & {
  role: 'radiogroup' | 'group'
  filter?: boolean
  children: ReactNode
}): ReactNode {
  const scrolls = !useIsWide() && filter
  const group = (
    <Box
      role={role}
      aria-label={field.label}
      className={cn('flex-row gap-x-2', scrolls ? 'px-4' : 'flex-wrap')}
    >
      {children}
    </Box>
  )
  return (
    <Field hideLabel={filter} {...field}>
      {scrolls ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 grow-0"
        >
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </Field>
  )
}

/** One of a few. */
export function Chips<T>({
  options,
  value,
  onChange,
  disabled,
  ...group
}: GroupProps<T> & {
  value: NoInfer<T> | null | undefined
  onChange: (value: NoInfer<T>) => void
}): ReactNode {
  return (
    <ChipGroup role="radiogroup" {...group}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          role="radio"
          selected={own === value}
          disabled={disabled}
          onPress={() => onChange(own)}
          {...option}
        />
      ))}
    </ChipGroup>
  )
}

/** Any of a few. */
export function MultiChips<T>({
  options,
  value,
  onChange,
  disabled,
  ...group
}: GroupProps<T> & {
  value: ReadonlyArray<T>
  onChange: (value: Array<T>) => void
}): ReactNode {
  return (
    <ChipGroup role="group" {...group}>
      {options.map(({ value: own, ...option }) => {
        const selected = value.includes(own)
        return (
          <Chip
            key={String(own)}
            {...option}
            icon={selected ? 'checkmark' : option.icon}
            selected={selected}
            disabled={disabled}
            onPress={() =>
              onChange(
                selected
                  ? value.filter((other) => other !== own)
                  : [...value, own],
              )
            }
          />
        )
      })}
    </ChipGroup>
  )
}
