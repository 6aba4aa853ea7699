/** The scrim that answers a tap in a browser, while the dialog is still to be drawn. */
export interface Scrim {
  /** The dialog waits for this. */
  isPainted: boolean
  /** For when the dialog shows, with a scrim of its own. */
  lift?: () => void
}

/** A phone's modal fades in by itself. `laid` is a scrim that the dialog's owner has laid already. */
export function useScrim(_laid?: Scrim): Scrim {
  return { isPainted: true }
}
