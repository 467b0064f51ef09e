import { ApiError } from '../../api-error';
import type { Platform, PurchaseVerifier } from './purchase-verifier';
import type { StoreConfig } from './store-config';
import { AppStoreVerifier } from './stores/app-store-verifier';
import { GooglePlayVerifier } from './stores/google-play-verifier';

/** Routes each call to its platform's store. A store without credentials accepts nothing. */
export function createStorePurchaseVerifier({ appStore, googlePlay }: StoreConfig): PurchaseVerifier {
  const verifiers: Record<Platform, PurchaseVerifier | null> = {
    ios: appStore && new AppStoreVerifier(appStore),
    android: googlePlay && new GooglePlayVerifier(googlePlay),
  };

  function getVerifier(platform: Platform): PurchaseVerifier {
    const verifier = verifiers[platform];
    if (verifier) return verifier;
    throw new ApiError(
      'STORE_NOT_CONFIGURED',
      `the server has no store credentials for platform "${platform}"`,
    );
  }

  return {
    verifyPurchase: async (claim) => getVerifier(claim.platform).verifyPurchase(claim),
    acknowledgePurchase: async (purchase) => getVerifier(purchase.platform).acknowledgePurchase(purchase),
    findRefundedTransactionIds: async (platform, transactionIds) =>
      getVerifier(platform).findRefundedTransactionIds(platform, transactionIds),
  };
}
