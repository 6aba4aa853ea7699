import { IconButton } from '@/components/ui'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { useClientsText } from './clients-text'
import type { ReactNode } from 'react'

/** On a phone, keeps a screen's search and filters out of the way. A desk always shows them. */
export function SearchToggle({
  open,
  ...button
}: {
  open: boolean
  onPress: () => void
  className?: string
}): ReactNode {
  const t = useClientsText()
  return (
    !useIsWide() && (
      <IconButton
        icon={open ? 'close' : 'search-outline'}
        label={t(open ? 'closeSearch' : 'openSearch')}
        {...button}
      />
    )
  )
}
