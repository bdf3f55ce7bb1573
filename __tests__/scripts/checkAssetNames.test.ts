/** @jest-environment node */
import { findMissingAssets } from '../../scripts/iosChecks/checkAssetNames';
import { listIosPaths } from '../../scripts/iosChecks/xcodeProject';

const iosPaths = listIosPaths();

test('accepts existing assets and system symbols', () => {
  const source =
    'Image("bat-cub-awake"); Color("token-accent"); Image(systemName: "timer")';

  expect(findMissingAssets(iosPaths, [source])).toEqual([]);
});

test('reports a published image name whose image set has no file', () => {
  const remainingPaths = iosPaths.filter(
    iosPath => !iosPath.includes('/bat-zar-awake@'),
  );

  expect(findMissingAssets(remainingPaths, [])).toEqual([
    'No asset catalog contains "bat-zar-awake"',
  ]);
});

test.each([
  ['Image("logo")', 'logo'],
  ['UIColor(named: "sky")', 'sky'],
  ['let name = "bat-classic-flying"', 'bat-classic-flying'],
])('reports the unknown name in %s', (source, name) => {
  expect(findMissingAssets(iosPaths, [source])).toEqual([
    `No asset catalog contains "${name}"`,
  ]);
});
