import type { ReactNode } from 'react'
import type { PictureProps } from './picture'

export function Picture({
  uri,
  label,
  fit = 'cover',
  position,
  onError,
}: PictureProps): ReactNode {
  return (
    <img
      // A recycled row must not show the last paper while its own is decoded.
      key={uri}
      src={uri}
      alt={label}
      decoding="async"
      className="absolute inset-0 h-full w-full"
      style={{ objectFit: fit, objectPosition: position }}
      onError={onError}
    />
  )
}
