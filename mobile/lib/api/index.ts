export { readKey, usePagedRead, useRead } from './use-read'
export { useWrite } from './use-write'
export type { ItemOf, PagedRead, Read, ReadOptions } from './use-read'
export type { Write } from './use-write'
