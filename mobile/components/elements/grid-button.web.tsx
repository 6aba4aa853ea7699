import { useEffect, useRef } from 'react'
import type { CSSProperties, ReactNode, Ref } from 'react'
import type { GridButtonProps } from './grid-button'

/** As on a phone. */
const HOLD_MS = 500

export function GridButton({
  ref,
  style,
  className,
  onPress,
  onLongPress,
  onKeyDownCapture,
  ...props
}: GridButtonProps): ReactNode {
  const hold = useRef({ timer: 0, isHeld: false }).current
  const release = (): void => window.clearTimeout(hold.timer)
  useEffect(() => () => window.clearTimeout(hold.timer), [hold])
  return (
    <button
      {...props}
      ref={ref as Ref<HTMLButtonElement>}
      type="button"
      style={style as CSSProperties}
      className={`box press select-none ${className}`}
      onPointerDown={({ button }) => {
        release()
        hold.isHeld = false
        if (button !== 0) return
        hold.timer = window.setTimeout(() => {
          hold.isHeld = true
          onLongPress()
        }, HOLD_MS)
      }}
      onPointerUp={release}
      // Also follows a touch that has turned into a scroll.
      onPointerLeave={release}
      // A held finger would open the browser's menu.
      onContextMenu={(event) => event.preventDefault()}
      // The click that ends a hold is no tap. One made with a key has no `detail`.
      onClick={({ detail }) => (detail === 0 || !hold.isHeld) && onPress()}
      onKeyDownCapture={({ nativeEvent }) => onKeyDownCapture(nativeEvent)}
    />
  )
}
