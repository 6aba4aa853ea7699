import { useEffect, useEffectEvent, useState } from 'react'
import { toast } from '@/lib/feedback'
import { droppedFiles } from './dropped-files'
import { fromBlob } from './local-file'
import type { LocalFile } from './local-file'

export function useDroppedFiles(
  onDrop: (files: Array<LocalFile>) => void,
  enabled = true,
): boolean {
  const [hovering, setHovering] = useState(false)
  const deliver = useEffectEvent(onDrop)

  useEffect(() => {
    if (!enabled) return
    const handle = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return
      event.preventDefault()
      setHovering(event.type === 'dragover' || event.relatedTarget !== null)
      if (event.type !== 'drop') return
      droppedFiles(event.dataTransfer).then(
        (files) => deliver(files.map((file) => fromBlob(file, file.name))),
        toast.error,
      )
    }
    const listening = new AbortController()
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      addEventListener(type, handle, { signal: listening.signal })
    }
    return () => listening.abort()
  }, [enabled])

  return enabled && hovering
}
