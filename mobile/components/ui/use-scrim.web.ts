import { use, useLayoutEffect, useState } from 'react'
import { afterPaint } from '@/lib/device/after-paint'
import { ScreenShownContext } from '@/lib/screen-shown'
import type { Scrim } from './use-scrim'

// react-native-web's modal draws itself three times and moves the focus before anything is painted.
export function useScrim(laid?: Scrim): Scrim {
  const [isPainted, setPainted] = useState(false)
  const [isLifted, setLifted] = useState(false)
  const isWanted = use(ScreenShownContext) && !laid && !isLifted
  useLayoutEffect(() => {
    if (!isWanted) return
    const scrim = document.createElement('div')
    scrim.className = 'fixed inset-0 z-[9999] bg-scrim'
    document.body.append(scrim)
    afterPaint(() => setPainted(true))
    return () => scrim.remove()
  }, [isWanted])
  return laid ?? { isPainted, lift: () => setLifted(true) }
}
