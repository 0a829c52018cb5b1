import * as v from 'valibot';
import type { Device } from '../device/createDevice';
import type { Services, Unsubscribe } from '../services';
import type { Database, ReadonlyStore } from '../storage/createDatabase';
import { timestampSchema } from '../storage/schemas';
import { UNLOCK_PRODUCT_ID, type PurchaseEvent } from './types';

const entitlementSchema = v.object({
  isUnlocked: v.boolean(),
  productId: v.fallback(v.string(), UNLOCK_PRODUCT_ID),
  verifiedAt: v.fallback(v.nullable(timestampSchema), null),
  source: v.fallback(v.nullable(v.picklist(['purchase', 'restore'])), null),
});

type EntitlementData = v.InferOutput<typeof entitlementSchema>;
type EntitlementSource = NonNullable<EntitlementData['source']>;

const LOCKED: EntitlementData = { isUnlocked: false, productId: UNLOCK_PRODUCT_ID, verifiedAt: null, source: null };

/** The cached answer to whether the unlock is owned. Only an explicit revocation relocks. */
export interface Entitlement {
  table: ReadonlyStore<EntitlementData>;
  start(): Unsubscribe;
  /** Unlocks at once. Never rejects. */
  grantUnlock(source: EntitlementSource): Promise<void>;
}

export function createEntitlement({ billing, clock }: Services, database: Database, device: Device): Entitlement {
  const table = database.createTable<EntitlementData>({
    name: 'entitlement',
    version: 1,
    schema: entitlementSchema,
    emptyData: LOCKED,
  });

  async function grantUnlock(source: EntitlementSource): Promise<void> {
    const isSaved = await table.save({
      isUnlocked: true,
      productId: UNLOCK_PRODUCT_ID,
      verifiedAt: clock.getWallTime(),
      source: table.getState().source ?? source,
    });
    // The next ownership query retries a failed acknowledgement.
    if (isSaved) await billing.acknowledgePurchase(UNLOCK_PRODUCT_ID).catch(() => undefined);
  }

  async function refreshOwnership(): Promise<void> {
    const productIds = await billing.listOwnedProductIds().catch((): readonly string[] => []);
    if (productIds.includes(UNLOCK_PRODUCT_ID)) await grantUnlock('restore');
  }

  function handlePurchaseEvent({ productId, state }: PurchaseEvent): void {
    if (productId !== UNLOCK_PRODUCT_ID) return;
    void (state === 'purchased' ? grantUnlock('purchase') : table.save(LOCKED));
  }

  return {
    table,
    grantUnlock,
    start() {
      const removePurchaseListener = billing.addPurchaseListener(handlePurchaseEvent);
      const removeStatusListener = device.addStatusListener('active', () => void refreshOwnership());
      void refreshOwnership();
      return () => {
        removePurchaseListener();
        removeStatusListener();
      };
    },
  };
}
