'use dom'

import { useEffect, useEffectEvent, useState } from 'react'
import { openPdf } from './open-pdf'
import { PaperDesk } from './paper-desk'
import { PdfPage } from './pdf-page'
import type { ReactNode } from 'react'
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist'
import type { PaperProps, PaperState } from './paper'

/** An A4 page reads well at this width; a wider one only scrolls more. */
const MAX_FIT_WIDTH = 860

interface Opened {
  pdf: PDFDocumentProxy
  firstPage: PDFPageProxy
}

export default function PdfView({
  name,
  zoom,
  rotation,
  password,
  pageLabel,
  read,
  onState,
}: PaperProps & { password?: string; pageLabel: string }): ReactNode {
  const [opened, setOpened] = useState<Opened>()
  const readFile = useEffectEvent(() => read())
  const report = useEffectEvent((state: PaperState) => void onState(state))

  useEffect(() => {
    let closed = false
    const loading = readFile().then((uri) => openPdf(uri, password))
    loading
      .then(async ({ promise }) => {
        const pdf = await promise
        setOpened({ pdf, firstPage: await pdf.getPage(1) })
        report('shown')
      })
      .catch((error: unknown) => {
        if (closed) return
        if ((error as Error).name !== 'PasswordException') report('damaged')
        else report(password ? 'wrong_password' : 'locked')
      })
    return () => {
      closed = true
      loading.then((task) => task.destroy()).catch(() => undefined)
    }
  }, [password])

  return (
    <PaperDesk label={name} zoom={zoom}>
      {(space, scroller) =>
        opened &&
        Array.from({ length: opened.pdf.numPages }, (_, index) => (
          <PdfPage
            key={index}
            {...opened}
            number={index + 1}
            label={pageLabel}
            width={Math.floor(zoom * Math.min(space.width, MAX_FIT_WIDTH))}
            rotation={rotation}
            scroller={scroller}
          />
        ))
      }
    </PaperDesk>
  )
}
