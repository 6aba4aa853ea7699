import { ScrollView } from 'react-native'
import { cn } from '@/lib/theme/cn'
import { Box } from '../elements'
import { Badge } from './badge'
import { Text } from './text'
import { Touchable } from './touchable'
import type { ReactNode } from 'react'
import type { Option } from './chips'

interface TabsProps<T> {
  /** For screen readers. */
  label: string
  options: ReadonlyArray<Option<T>>
  value: NoInfer<T>
  onChange: (value: NoInfer<T>) => void
  className?: string
}

/** Underlined tabs within a screen. */
export function Tabs<T>({
  label,
  options,
  value,
  onChange,
  className,
}: TabsProps<T>): ReactNode {
  return (
    <Box className={cn('border-b border-line', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <Box role="tablist" aria-label={label} className="grow flex-row">
          {options.map((option) => {
            const selected = option.value === value
            return (
              <Touchable
                key={String(option.value)}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                className={cn(
                  'min-h-11 min-w-11 grow flex-row items-center justify-center gap-1.5 border-b-2 px-2 lg:grow-0 lg:px-4',
                  selected ? 'border-brand' : 'border-transparent',
                )}
              >
                <Text variant="strong" tone={selected ? 'brand' : 'quiet'}>
                  {option.label}
                </Text>
                {option.count ? (
                  <Badge
                    label={String(option.count)}
                    tone={selected ? 'brand' : 'quiet'}
                    className="self-center"
                  />
                ) : null}
              </Touchable>
            )
          })}
        </Box>
      </ScrollView>
    </Box>
  )
}
