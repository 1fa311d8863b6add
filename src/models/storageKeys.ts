/** Kotlin opens the same MMKV instance to read records before JavaScript loads. */
export const STORAGE_ID = 'records';

/** One key per record. Each value is a JSON object. */
export const STORAGE_KEYS = {
  settings: 'settings',
  windowState: 'windowState',
  serviceState: 'serviceState',
  entitlement: 'entitlement',
  lastCourse: 'lastCourse',
  setupState: 'setupState',
} as const;
