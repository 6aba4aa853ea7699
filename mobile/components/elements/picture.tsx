import { Image } from 'expo-image'
import type { ReactNode } from 'react'

export interface PictureProps {
  uri: string
  /** Empty for decoration. */
  label: string
  fit?: 'cover' | 'contain'
  /** The part that stays in view. */
  position?: 'center' | 'top'
  onError?: () => void
}

const fill = { position: 'absolute', width: '100%', height: '100%' } as const

/** Fills its parent. It is never written to the device's image cache. */
export function Picture({
  uri,
  label,
  fit,
  position,
  onError,
}: PictureProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel={label}
      contentFit={fit}
      contentPosition={position}
      cachePolicy="none"
      style={fill}
      onError={onError}
    />
  )
}
