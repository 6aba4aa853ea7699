declare module '*.wasm' {
  /** Metro serves it as an asset. */
  const address: string
  export default address
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs'
