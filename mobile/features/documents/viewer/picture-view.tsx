'use dom'

import { useEffect, useEffectEvent, useState } from 'react'
import { PaperDesk, sheetStyle } from './paper-desk'
import type { ReactNode } from 'react'
import type { PaperProps } from './paper'

export default function PictureView({
  name,
  zoom,
  rotation,
  read,
  onState,
}: PaperProps): ReactNode {
  const [picture, setPicture] = useState<HTMLImageElement>()
  const open = useEffectEvent(async () => {
    const image = Object.assign(new Image(), { src: await read() })
    image.onerror = () => void onState('damaged')
    image.onload = () => {
      setPicture(image)
      void onState('shown')
    }
  })
  useEffect(() => void open(), [])

  return (
    <PaperDesk label={name} zoom={zoom}>
      {(space) => {
        if (!picture) return null
        const { naturalWidth: width, naturalHeight: height } = picture
        const [across, down] =
          rotation % 180 ? [height, width] : [width, height]
        const scale = zoom * Math.min(space.width / across, space.height / down)
        return (
          <div
            style={{
              ...sheetStyle,
              position: 'relative',
              overflow: 'hidden',
              width: Math.floor(across * scale),
              height: Math.floor(down * scale),
            }}
          >
            <img
              src={picture.src}
              alt={name}
              style={{
                position: 'absolute',
                left: '50%',
                top: '50%',
                maxWidth: 'none',
                width: width * scale,
                height: height * scale,
                transform: `translate(-50%, -50%) rotate(${rotation}deg)`,
              }}
            />
          </div>
        )
      }}
    </PaperDesk>
  )
}
