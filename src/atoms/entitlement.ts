import {atom} from 'jotai/vanilla';

import {isPremiumUnlocked} from '@/domain/premium/premiumLocks';
import {entitlementSchema} from '@/models/Entitlement';
import {STORAGE_KEYS} from '@/models/storageKeys';

import {createRecordAtom} from './createRecordAtom';

export const entitlementAtom = createRecordAtom(
  STORAGE_KEYS.entitlement,
  entitlementSchema,
);

export const isPremiumAtom = atom(get =>
  isPremiumUnlocked(get(entitlementAtom)),
);
