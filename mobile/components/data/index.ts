// PagedList is imported by its own path, to keep FlashList out of the first load.
export { Card, Divider, LabelValue, Section } from './card'
export { Row } from './row'
export { ShowMore } from './show-more'
export { EmptyState, ErrorState, QueryState } from './states'
export { Grid, ShortcutGrid, Tile } from './tiles'
export type { Shortcut } from './tiles'
