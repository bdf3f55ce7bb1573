import {
  buildModelUsage,
  buildTokenCounts,
} from '../../dev/scenarios/analyticsRowBuilders';
import { ACCOUNT_ID, buildAccount } from '../../dev/scenarios/rowBuilders';
import { getWeekUsage } from '../../src/domain/cost/usageRecords';
import { insertRow } from '../../src/domain/tables/edits';
import { launchDevicePair } from '../../test/syncDevices';

const OLD_USAGE = buildModelUsage({
  weekStart: '2026-03-02',
  tokens: buildTokenCounts({ input: 1000 }),
});

/** Stores a week past retention on the phone, as a Mac's history report does. */
async function launchWithOldUsage() {
  const devices = await launchDevicePair({ accounts: [buildAccount()] });
  await devices.phone.commit(insertRow('modelUsage', OLD_USAGE.id, OLD_USAGE));
  await devices.ipad.sync();
  return devices;
}

test('old usage reaches the other device', async () => {
  const { ipad } = await launchWithOldUsage();

  expect(
    getWeekUsage(ipad.getTables(), ACCOUNT_ID, OLD_USAGE.weekStart),
  ).toMatchObject([{ tokens: OLD_USAGE.tokens }]);
});

test('old usage is archived once it is sent', async () => {
  const { phone } = await launchWithOldUsage();

  expect(phone.getRows('modelUsage')).toEqual([]);
});
