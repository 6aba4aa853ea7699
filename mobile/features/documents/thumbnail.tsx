import { Image } from 'expo-image'
import { View } from 'react-native'
import { Icon } from '@/components/ui'
import { cn } from '@/lib/theme/cn'
import { useThumbnailUri } from './documents-queries'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'
import type { IconName } from '@/components/ui'

type Pictured = Pick<ClientDocument, 'id' | 'mime' | 'preview'>

const fill = { width: '100%', height: '100%' } as const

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
    <View
      aria-hidden
      className={cn(
        'h-14 w-11 items-center justify-center overflow-hidden rounded-md border border-line bg-quiet-tint',
        className,
      )}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={document.id}
          cachePolicy="none"
          contentPosition="top"
          accessibilityLabel=""
          style={fill}
        />
      ) : (
        <Icon name={iconOf(document)} size={22} tone="quiet" />
      )}
    </View>
  )
}
