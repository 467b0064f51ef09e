import type { Services } from '../services/services';

const OWNER_KEY_STORAGE_KEY = 'ownerKey';
const OWNER_KEY_BYTE_COUNT = 16;

type OwnerKeyServices = Pick<Services, 'secureStorage' | 'getRandomBytes'>;

export async function saveOwnerKey({ secureStorage }: OwnerKeyServices, ownerKey: string): Promise<void> {
  await secureStorage.setItem(OWNER_KEY_STORAGE_KEY, ownerKey);
}

export async function createOwnerKey(services: OwnerKeyServices): Promise<string> {
  const bytes = services.getRandomBytes(OWNER_KEY_BYTE_COUNT);
  const ownerKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await saveOwnerKey(services, ownerKey);
  return ownerKey;
}

/** Creates the key on the first launch. A failed read rejects, so it never replaces an existing key. */
export async function getOwnerKey(services: OwnerKeyServices): Promise<string> {
  return (await services.secureStorage.getItem(OWNER_KEY_STORAGE_KEY)) ?? createOwnerKey(services);
}

export async function getAuthorizationHeaders(services: OwnerKeyServices): Promise<Record<string, string>> {
  return { Authorization: `Bearer ${await getOwnerKey(services)}` };
}
