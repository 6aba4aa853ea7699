// Both halves of pdf.js are imported statically: a dynamic import breaks the phones' export.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs'
import { fetchData, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm'
import openJpeg from 'pdfjs-dist/wasm/openjpeg.wasm'
import type { PDFDocumentLoadingTask } from 'pdfjs-dist'

const decoders: Partial<Record<string, string>> = {
  'jbig2.wasm': jbig2,
  'openjpeg.wasm': openJpeg,
}

/** Scanners write JBIG2 and JPEG 2000, whose decoders ship with the app. */
class BundledDecoders {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const address = decoders[filename]
    if (!address) throw new Error(`${filename} is not bundled.`)
    const { href } = new URL(address, document.baseURI)
    return new Uint8Array((await fetchData(href, 'arraybuffer')) as ArrayBuffer)
  }
}

export function openPdf(
  uri: string,
  password: string | undefined,
): PDFDocumentLoadingTask {
  return getDocument({
    data: atob(uri.slice(uri.indexOf(',') + 1)),
    password,
    isEvalSupported: false,
    useWorkerFetch: false,
    WasmFactory: BundledDecoders,
  })
}
