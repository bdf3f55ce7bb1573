import type { Target } from './readTargets';

const PLUG_INS_SUBFOLDER = 13;
const PRODUCTS_SUBFOLDER = 16;

const EMBEDDINGS = [
  {
    name: 'BatnapWidgets',
    hostName: 'Batnap',
    subfolderSpec: PLUG_INS_SUBFOLDER,
  },
  {
    name: 'BatnapWatch',
    hostName: 'Batnap',
    subfolderSpec: PRODUCTS_SUBFOLDER,
  },
  {
    name: 'BatnapWatchWidgets',
    hostName: 'BatnapWatch',
    subfolderSpec: PLUG_INS_SUBFOLDER,
  },
];

/** An Info.plist key, or an entitlement, that a target needs if its Swift matches the pattern. */
const REQUIRED_KEYS: [RegExp, string][] = [
  [/import AlarmKit/, 'NSAlarmKitUsageDescription'],
  [/import EventKit/, 'NSCalendarsFullAccessUsageDescription'],
  [/Activity(<\w+>)?\.request/, 'NSSupportsLiveActivities'],
  [/: UIResponder, UIWindowSceneDelegate/, 'UIApplicationSceneManifest'],
  [/@main\s+struct \w+: Widget/, 'NSExtension'],
  [/MenuBarExtra/, 'LSUIElement'],
  [/\.timeSensitive/, 'com.apple.developer.usernotifications.time-sensitive'],
  [/import CloudKit/, 'com.apple.developer.icloud-services'],
  [/\.withSecurityScope/, 'com.apple.security.files.bookmarks.app-scope'],
];

/** Matches the App Group and iCloud container identifiers in Swift source. */
const CONTAINER_ID_PATTERN = /(?<=")(group|iCloud)\.[\w.]+(?=")/g;

/** Matches the name of each top-level Swift type that the whole target can see. */
const TYPE_NAME_PATTERN =
  /^(?:@\w+ )*(?:public )?(?:final )?(?:class|struct|enum|protocol|actor) (\w+)/gm;

function getSettingValues(targets: Target[], settingName: string): string[] {
  return [
    ...new Set(
      targets.flatMap(target =>
        target.configurations.map(settings => String(settings[settingName])),
      ),
    ),
  ];
}

function getBundleId(target: Target): string {
  return getSettingValues([target], 'PRODUCT_BUNDLE_IDENTIFIER').join(' or ');
}

/** Returns the problem of each rule whose condition is false. */
function listProblems(rules: [isMet: boolean, problem: string][]): string[] {
  return rules.filter(([isMet]) => !isMet).map(([, problem]) => problem);
}

function findEmbeddingProblems(
  target: Target,
  host: Target,
  subfolderSpec: number,
): string[] {
  const embed = host.embeds.find(({ name }) => name === target.name);
  return listProblems([
    [
      embed?.subfolderSpec === subfolderSpec,
      `${host.name} does not embed ${target.name} with dstSubfolderSpec ${subfolderSpec}`,
    ],
    [
      !embed?.isAfterScriptPhase,
      `${host.name} embeds ${target.name} after a script phase`,
    ],
    [
      host.dependencyNames.includes(target.name),
      `${host.name} does not depend on ${target.name}`,
    ],
    [
      getBundleId(target).startsWith(`${getBundleId(host)}.`),
      `The bundle id of ${target.name} is not nested in that of ${host.name}`,
    ],
  ]);
}

function findCapabilityProblems({
  name,
  swiftSource,
  infoPlist,
  entitlements,
  privacyManifest,
}: Target): string[] {
  const entitledIds = Object.values(entitlements).flat();
  const missingKeys = REQUIRED_KEYS.filter(
    ([pattern, key]) =>
      pattern.test(swiftSource) && !(key in infoPlist || key in entitlements),
  );
  const missingIds = [
    ...new Set(swiftSource.match(CONTAINER_ID_PATTERN)),
  ].filter(id => !entitledIds.includes(id));
  return [
    ...missingKeys.map(([, key]) => `${name} lacks the key ${key}`),
    ...missingIds.map(id => `${name} is not entitled to ${id}`),
    ...listProblems([
      [privacyManifest !== null, `${name} has no privacy manifest`],
      [
        !swiftSource.includes('UserDefaults(suiteName') ||
          Boolean(privacyManifest?.includes('1C8F.1')),
        `The privacy manifest of ${name} lacks the reason 1C8F.1`,
      ],
    ]),
  ];
}

function findDuplicateTypes({ name, swiftSource }: Target): string[] {
  return [...swiftSource.matchAll(TYPE_NAME_PATTERN)]
    .map(([, typeName]) => typeName)
    .filter((typeName, index, typeNames) => typeNames.indexOf(typeName) < index)
    .map(typeName => `${name} declares the type ${typeName} twice`);
}

/** Returns each way in which the targets' embedding, ids, versions and capabilities disagree. */
export function findTargetProblems(
  targets: Target[],
  appVersion: string,
): string[] {
  const targetsByName = Object.fromEntries(
    targets.map(target => [target.name, target]),
  );
  const {
    Batnap: app,
    BatnapMac: macApp,
    BatnapWatch: watchApp,
  } = targetsByName;
  return [
    ...EMBEDDINGS.flatMap(({ name, hostName, subfolderSpec }) =>
      findEmbeddingProblems(
        targetsByName[name],
        targetsByName[hostName],
        subfolderSpec,
      ),
    ),
    ...targets.flatMap(findCapabilityProblems),
    ...targets.flatMap(findDuplicateTypes),
    ...listProblems([
      [
        getBundleId(macApp) === getBundleId(app),
        'BatnapMac and Batnap differ in bundle id, so one purchase would not cover both',
      ],
      [
        watchApp.infoPlist.WKCompanionAppBundleIdentifier === getBundleId(app),
        'WKCompanionAppBundleIdentifier is not the bundle id of Batnap',
      ],
      [
        getSettingValues(targets, 'MARKETING_VERSION').join() === appVersion,
        `MARKETING_VERSION is not ${appVersion} in every target`,
      ],
      [
        getSettingValues(targets, 'CURRENT_PROJECT_VERSION').length === 1,
        'CURRENT_PROJECT_VERSION differs between targets',
      ],
    ]),
  ];
}
