import { useLayoutEffect, useRef, useState } from 'react'
import { colors } from '@/lib/theme/tokens'
import type { CSSProperties, ReactNode } from 'react'

interface Space {
  width: number
  height: number
}

/** Also the room for a scroll bar. */
const MARGIN = 12

const desk: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto',
  background: colors.quiet.tint,
}

const pile: CSSProperties = {
  margin: 'auto',
  paddingBlock: MARGIN,
  display: 'grid',
  justifyItems: 'center',
  gap: MARGIN,
}

export const sheetStyle: CSSProperties = {
  background: colors.paper,
  outline: `1px solid ${colors.line.strong}`,
}

/** The scrolling ground of a DOM view. What is in the middle stays there as the zoom changes. */
export function PaperDesk({
  label,
  zoom,
  children,
}: {
  label: string
  zoom: number
  children: (space: Space, scroller: HTMLElement) => ReactNode
}): ReactNode {
  const [scroller, setScroller] = useState<HTMLElement | null>(null)
  const [space, setSpace] = useState<Space>()
  const lastZoom = useRef(zoom)
  const scrolled = useRef({ left: 0, top: 0 })

  useLayoutEffect(() => {
    if (!scroller) return
    const observer = new ResizeObserver(() => {
      // A screen under another one has no size.
      if (scroller.clientWidth === 0) return
      setSpace({
        width: scroller.offsetWidth - 2 * MARGIN,
        height: scroller.offsetHeight - 2 * MARGIN,
      })
    })
    observer.observe(scroller)
    return () => observer.disconnect()
  }, [scroller])

  useLayoutEffect(() => {
    const factor = zoom / lastZoom.current
    lastZoom.current = zoom
    if (!scroller || factor === 1) return
    const keepMiddle = (offset: number, length: number): number =>
      (offset + length / 2) * factor - length / 2
    scroller.scrollTo(
      keepMiddle(scrolled.current.left, scroller.clientWidth),
      keepMiddle(scrolled.current.top, scroller.clientHeight),
    )
  }, [scroller, zoom])

  return (
    <div
      ref={setScroller}
      role="group"
      aria-label={label}
      tabIndex={0}
      style={desk}
      onScroll={({ currentTarget: { scrollLeft, scrollTop } }) => {
        scrolled.current = { left: scrollLeft, top: scrollTop }
      }}
    >
      <div style={pile}>{space && scroller && children(space, scroller)}</div>
    </div>
  )
}
