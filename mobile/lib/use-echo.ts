import { useState } from 'react'
import { afterPaint } from './device/after-paint'
import { useStable } from './use-stable'

/** Lets a control show its new value a frame before its owner hears of it and redraws the whole screen. */
export function useEcho<TShown, TNext extends TShown>(
  value: TShown,
  onChange: (value: TNext) => void,
): [shown: TShown, change: (value: TNext) => void] {
  const [echo, setEcho] = useState<{ value: TShown }>()
  const tell = useStable(onChange)
  function change(next: TNext): void {
    const own = { value: next }
    setEcho(own)
    afterPaint(() => {
      tell(next)
      setEcho((latest) => (latest === own ? undefined : latest))
    })
  }
  return [echo ? echo.value : value, change]
}
