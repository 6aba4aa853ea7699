import { getDocumentAsync } from 'expo-document-picker'
import { UNKNOWN_MIME } from './local-file'
import type { LocalFile } from './local-file'

export interface PickOptions {
  /** Media types. A browser also takes extensions, such as `.csv`. */
  types?: ReadonlyArray<string>
  multiple?: boolean
  /** Every file under one folder. A phone offers several files instead. */
  folder?: boolean
  /** Asks a phone's browser for its camera. */
  capture?: boolean
}

/** Opens the system's file chooser. Empty when the user backs out. */
export async function pickFiles({
  types = [],
  multiple = false,
  folder = false,
}: PickOptions = {}): Promise<Array<LocalFile>> {
  const mediaTypes = types.filter((type) => type.includes('/'))
  const { assets } = await getDocumentAsync({
    type: mediaTypes.length > 0 ? mediaTypes : '*/*',
    multiple: multiple || folder,
  })
  return (assets ?? []).map(({ name, mimeType, size, uri }) => ({
    name,
    mime: mimeType ?? UNKNOWN_MIME,
    size: size ?? 0,
    uri,
  }))
}
