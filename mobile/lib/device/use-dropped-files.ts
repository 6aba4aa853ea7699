import type { LocalFile } from './local-file'

/** Takes files dropped anywhere on a browser page. True while some are held over it. */
export function useDroppedFiles(
  _onDrop: (files: Array<LocalFile>) => void,
  _enabled = true,
): boolean {
  return false
}
