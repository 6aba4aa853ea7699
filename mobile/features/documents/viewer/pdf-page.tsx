import { useEffect, useRef, useState } from 'react'
import { colors } from '@/lib/theme/tokens'
import { sheetStyle } from './paper-desk'
import type { CSSProperties, ReactNode } from 'react'
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist'

/** iOS draws nothing on a larger canvas. */
const MAX_CANVAS_PIXELS = 16_000_000

const numberStyle: CSSProperties = {
  paddingTop: 6,
  textAlign: 'center',
  font: '12px/16px system-ui, sans-serif',
  color: colors.quiet.ink,
}

interface PdfPageProps {
  pdf: PDFDocumentProxy
  number: number
  /** Lends its shape until this page has been read. */
  firstPage: PDFPageProxy
  label: string
  width: number
  rotation: number
  scroller: HTMLElement
}

/** Drawn only while it is near the view, so that a long PDF costs no more memory than a short one. */
export function PdfPage({
  pdf,
  number,
  firstPage,
  label,
  width,
  rotation,
  scroller,
}: PdfPageProps): ReactNode {
  const sheet = useRef<HTMLDivElement>(null)
  const [isNear, setNear] = useState(false)
  const [page, setPage] = useState<PDFPageProxy>()
  const shape = page ?? firstPage
  const size = shape.getViewport({
    scale: 1,
    rotation: shape.rotate + rotation,
  })
  const height = (width * size.height) / size.width

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setNear(entries.at(-1)!.isIntersecting),
      { root: scroller, rootMargin: '100%' },
    )
    observer.observe(sheet.current!)
    return () => observer.disconnect()
  }, [scroller])

  useEffect(() => {
    // A page that cannot be read stays blank, and the others still show.
    if (isNear) pdf.getPage(number).then(setPage, () => undefined)
  }, [pdf, number, isNear])

  useEffect(() => {
    if (!page) return
    if (!isNear) {
      sheet.current?.replaceChildren()
      page.cleanup()
      return
    }
    const density = Math.min(
      Math.max(devicePixelRatio, 2),
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    )
    const viewport = page.getViewport({
      scale: (width * density) / size.width,
      rotation: page.rotate + rotation,
    })
    const canvas = document.createElement('canvas')
    Object.assign(canvas, { width: viewport.width, height: viewport.height })
    canvas.style.cssText = 'display:block;width:100%;height:100%'
    // The old drawing stays until the new one is whole.
    const drawing = page.render({ canvas, viewport })
    drawing.promise.then(
      () => sheet.current?.replaceChildren(canvas),
      () => undefined,
    )
    return () => drawing.cancel()
  }, [page, isNear, width, height, size.width, rotation])

  return (
    <div>
      <div
        ref={sheet}
        role="img"
        aria-label={`${label} ${number}`}
        style={{ ...sheetStyle, width, height }}
      />
      {pdf.numPages > 1 && (
        <div
          aria-hidden
          style={numberStyle}
        >{`${number} / ${pdf.numPages}`}</div>
      )}
    </div>
  )
}
