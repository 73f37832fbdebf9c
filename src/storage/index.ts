export type { RecordDefinition } from './recordDefinition';
export type { UserStore } from './UserStore';
export { UserStoreProvider, useResetUserStore, useUserStore } from './UserStoreProvider';
export { useRecordSelector, useStoredRecord } from './useStoredRecord';
