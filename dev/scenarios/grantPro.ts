import type { FakeServices } from '../fakes/createFakeServices';

/** Makes the simulated user own Pro. Call it in a scenario. */
export async function grantPro({ keychain }: FakeServices): Promise<void> {
  await keychain.setSecret('isPro', 'true');
}
