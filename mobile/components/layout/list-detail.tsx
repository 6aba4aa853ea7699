import { router, useLocalSearchParams } from 'expo-router'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { useStable } from '@/lib/use-stable'
import { Box } from '../elements'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { BesideListContext } from './chrome'
import type { ReactNode } from 'react'

interface Selection {
  /** Only ever set at a desk. */
  selectedId: string | undefined
  open: (id: string) => void
  close: () => void
}

/** At a desk a row opens beside its list, as `?selected=`; on a phone, at its own address. */
export function useSelection(hrefOf: (id: string) => string): Selection {
  const isWide = useIsWide()
  const { selected } = useLocalSearchParams<{ selected?: string }>()
  return {
    selectedId: (isWide && selected) || undefined,
    open: useStable((id: string) =>
      isWide ? router.setParams({ selected: id }) : router.push(hrefOf(id)),
    ),
    close: () => router.setParams({ selected: undefined }),
  }
}

interface ListDetailProps {
  /** The list's screen. */
  children: ReactNode
  /** The selected row's screen, keyed by its id. */
  detail: ReactNode
  /** Shown while nothing is selected. */
  placeholder: string
}

export function ListDetail({
  children,
  detail,
  placeholder,
}: ListDetailProps): ReactNode {
  const isWide = useIsWide()
  return (
    <Box className="flex-1 flex-row bg-paper">
      <Box
        className={
          isWide ? 'w-[42%] max-w-[520px] border-r border-line' : 'flex-1'
        }
      >
        {children}
      </Box>
      {isWide && (
        <Box className="flex-1">
          <BesideListContext value>
            {detail || (
              <Box className="flex-1 items-center justify-center gap-3 p-8">
                <Icon name="reader-outline" size={32} tone="quiet" />
                <Text tone="quiet" className="text-center">
                  {placeholder}
                </Text>
              </Box>
            )}
          </BesideListContext>
        </Box>
      )}
    </Box>
  )
}
