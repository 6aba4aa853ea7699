/** A file on this device, chosen by the user or made by the app. */
export interface LocalFile {
  name: string
  mime: string
  size: number
  /** Fit for an image's `source`. */
  uri: string
  /** The contents, in a browser. */
  blob?: Blob
}

export const UNKNOWN_MIME = 'application/octet-stream'

export function fromBlob(blob: Blob, name: string): LocalFile {
  return {
    name,
    mime: blob.type || UNKNOWN_MIME,
    size: blob.size,
    uri: URL.createObjectURL(blob),
    blob,
  }
}

/** A multipart body: the text fields, then each file as a part named `file`. */
export function multipart(
  files: ReadonlyArray<LocalFile>,
  fields: Record<string, string | null | undefined> = {},
): FormData {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) form.append(name, value)
  }
  for (const { blob, uri, name, mime } of files) {
    if (blob) form.append('file', blob, name)
    // React Native streams a part that is given by its address.
    else form.append('file', { uri, name, type: mime } as unknown as Blob)
  }
  return form
}
