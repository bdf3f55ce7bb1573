import type { FakeServices } from '../fakes/createFakeServices';

/** Makes the simulated user own Pro. Call it in a scenario. */
export async function grantPro({
  billing,
  keychain,
}: FakeServices): Promise<void> {
  billing.state.update({ isOwned: true });
  await keychain.setSecret('isPro', 'true');
}
