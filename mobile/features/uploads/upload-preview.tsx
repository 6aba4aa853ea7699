import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { Picture } from '@/components/elements'
import { Icon, Text } from '@/components/ui'
import { release } from '@/lib/device/file-bytes'
import { cn } from '@/lib/theme/cn'
import { shelf } from './queue/shelf'
import type { ReactNode } from 'react'
import type { Upload } from './queue/upload'

function useCopyUri(upload: Upload): string | undefined {
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    if (!upload.mime.startsWith('image/')) return
    const opening = shelf.open(upload)
    void opening.then((file) => setUri(file?.uri))
    return () => void opening.then((file) => file && release(file))
  }, [upload])
  return uri
}

interface PreviewProps {
  upload: Upload
  fit: 'cover' | 'contain'
  className: string
}

/** A photo itself; for a PDF, or a photo that this device cannot draw, its name. */
export function UploadPreview({
  upload,
  fit,
  className,
}: PreviewProps): ReactNode {
  const uri = useCopyUri(upload)
  const [unreadable, setUnreadable] = useState(false)
  return (
    <View
      className={cn(
        'items-center justify-center gap-1 overflow-hidden rounded-control border border-line bg-canvas',
        className,
      )}
    >
      {uri && !unreadable ? (
        <Picture
          uri={uri}
          label={upload.name}
          fit={fit}
          onError={() => setUnreadable(true)}
        />
      ) : (
        <>
          <Icon
            name={
              upload.mime.startsWith('image/')
                ? 'image-outline'
                : 'document-text-outline'
            }
            size={24}
            tone="brand"
          />
          <Text
            variant="caption"
            tone="quiet"
            numberOfLines={2}
            className="max-w-full px-1 text-center"
          >
            {upload.name}
          </Text>
        </>
      )}
    </View>
  )
}
