/** @jest-environment node */
import {
  findBytecodeSizeProblems,
  findForbiddenSources,
} from '../../scripts/iosChecks/checkBundle';
import { findMissingSelectors } from '../../scripts/iosChecks/checkNativeAdapters';
import {
  findDanglingReferences,
  findSourcesWithoutTarget,
} from '../../scripts/iosChecks/checkXcodeProject';
import {
  listIosPaths,
  readXcodeObjects,
} from '../../scripts/iosChecks/xcodeProject';

test('reports a development file in the bundle', () => {
  expect(
    findForbiddenSources(['/app/src/a.ts', '/app/dev/b.ts'], '/app'),
  ).toEqual(['The production bundle contains dev/b.ts']);
});

test.each([
  [5_499_999, 0],
  [5_500_000, 1],
])('bytecode of %d bytes gives %d problems', (byteCount, expectedCount) => {
  expect(findBytecodeSizeProblems(byteCount)).toHaveLength(expectedCount);
});

test('reports an adapter whose parameter type differs from the generated one', () => {
  const header =
    '@protocol NativeDemoSpec <RCTTurboModule>\n- (void)play:(double)volume;\n@end';
  const adapter =
    '@implementation RCTDemo\n- (void)play:(BOOL)volume\n{\n}\n@end';

  expect(
    findMissingSelectors(header, [adapter], { NativeDemo: 'RCTDemo' }),
  ).toEqual([
    'The adapter of NativeDemo does not implement (void)play:(double)',
  ]);
});

test('reports a referenced file that does not exist', () => {
  const iosPaths = listIosPaths().filter(
    iosPath => iosPath !== 'Batnap/AppDelegate.swift',
  );

  expect(findDanglingReferences(readXcodeObjects(), iosPaths)).toEqual([
    'Batnap/AppDelegate.swift is referenced but does not exist',
  ]);
});

test('reports an object id without a definition', () => {
  const objects = {
    group: { isa: 'PBXGroup', children: ['0123456789ABCDEF01234567'] },
  };

  expect(findDanglingReferences(objects, [])).toHaveLength(1);
});

test('reports a Swift file outside every target', () => {
  expect(
    findSourcesWithoutTarget(readXcodeObjects(), ['Unused.swift']),
  ).toEqual(['Unused.swift belongs to no target']);
});
