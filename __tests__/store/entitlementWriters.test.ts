import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

test('only the store’s answers and their keychain copy can turn Pro on', () => {
  const writerPaths = readdirSync('src', { recursive: true })
    .filter(sourcePath => /\.tsx?$/.test(sourcePath))
    .filter(sourcePath =>
      /entitlementRead\(|setSecret\(\s*'isPro'/.test(
        readFileSync(path.join('src', sourcePath), 'utf8'),
      ),
    );

  expect(writerPaths.sort()).toEqual([
    'companion/createProGate.ts',
    'store/pro/entitlementListeners.ts',
    'store/pro/proSlice.ts',
    'store/pro/proThunks.ts',
    'store/pro/readCachedEntitlement.ts',
  ]);
});
