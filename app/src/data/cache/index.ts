export { queryClient, refreshReads } from './query-client';
export {
  allOf,
  type PagedRead,
  peekRead,
  type Read,
  seedRead,
  usePagedRead,
  useRead,
  useReadAll,
} from './reads';
export { useWrite, type Write, writeHook, type WriteOptions } from './use-write';
