import { Box, Picture } from '@/components/elements'
import { Icon } from '@/components/ui'
import { cn } from '@/lib/theme/cn'
import { useThumbnailUri } from './documents-queries'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'
import type { IconName } from '@/components/ui'

type Pictured = Pick<ClientDocument, 'id' | 'mime' | 'preview'>

function iconOf({ mime, preview }: Pictured): IconName {
  if (preview === 'locked') return 'lock-closed-outline'
  return mime === 'application/pdf' ? 'document-text-outline' : 'image-outline'
}

/** Decoration: the row or tile around it carries the name. */
export function Thumbnail({
  document,
  className,
}: {
  document: Pictured
  className?: string
}): ReactNode {
  const uri = useThumbnailUri(document)
  return (
    <Box
      aria-hidden
      className={cn(
        'h-14 w-11 items-center justify-center overflow-hidden rounded-md border border-line bg-quiet-tint',
        className,
      )}
    >
      {uri ? (
        <Picture uri={uri} label="" position="top" />
      ) : (
        <Icon name={iconOf(document)} size={22} tone="quiet" />
      )}
    </Box>
  )
}
