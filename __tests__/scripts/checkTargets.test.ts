/** @jest-environment node */
import { version } from '../../package.json';
import { findTargetProblems } from '../../scripts/iosChecks/checkTargets';
import { readTargets } from '../../scripts/iosChecks/readTargets';
import {
  listIosPaths,
  readXcodeObjects,
} from '../../scripts/iosChecks/xcodeProject';

function findProblemsAfter(targetName, modifyTarget) {
  const targets = readTargets(readXcodeObjects(), listIosPaths());
  modifyTarget(targets.find(target => target.name === targetName));
  return findTargetProblems(targets, version);
}

test.each([
  ['Batnap', target => (target.embeds = []), 'does not embed BatnapWidgets'],
  [
    'Batnap',
    target => (target.embeds[0].isAfterScriptPhase = true),
    'after a script phase',
  ],
  [
    'BatnapWatch',
    target => (target.dependencyNames = []),
    'does not depend on BatnapWatchWidgets',
  ],
  [
    'BatnapWidgets',
    target =>
      (target.configurations[0].PRODUCT_BUNDLE_IDENTIFIER = 'com.example'),
    'is not nested',
  ],
  [
    'BatnapMac',
    target =>
      (target.configurations[0].PRODUCT_BUNDLE_IDENTIFIER = 'com.example'),
    'one purchase would not cover both',
  ],
  [
    'BatnapWatch',
    target => (target.infoPlist.WKCompanionAppBundleIdentifier = 'com.example'),
    'WKCompanionAppBundleIdentifier',
  ],
  [
    'BatnapWatch',
    target => (target.configurations[1].MARKETING_VERSION = '0.1'),
    'MARKETING_VERSION',
  ],
  [
    'BatnapWatch',
    target => (target.configurations[1].CURRENT_PROJECT_VERSION = 0),
    'CURRENT_PROJECT_VERSION',
  ],
  [
    'BatnapWidgets',
    target => (target.swiftSource += '"group.example"'),
    'is not entitled to group.example',
  ],
  [
    'BatnapWidgets',
    target => (target.swiftSource += 'import EventKit'),
    'lacks the key NSCalendarsFullAccessUsageDescription',
  ],
  [
    'BatnapWidgets',
    target => (target.privacyManifest = null),
    'has no privacy manifest',
  ],
  [
    'BatnapMac',
    target => (target.swiftSource += 'UserDefaults(suiteName'),
    'lacks the reason 1C8F.1',
  ],
  [
    'BatnapMac',
    target => (target.swiftSource += '\nstruct Billing {}'),
    'declares the type Billing twice',
  ],
])('fault %# in %s is reported', (targetName, modifyTarget, expectedText) => {
  expect(findProblemsAfter(targetName, modifyTarget)).toContainEqual(
    expect.stringContaining(expectedText),
  );
});
