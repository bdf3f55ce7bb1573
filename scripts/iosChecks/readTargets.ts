import plist from '@expo/plist';
import {
  getIds,
  getTargetPaths,
  readIosFile,
  type XcodeObject,
  type XcodeObjects,
} from './xcodeProject';

type Dictionary = Record<string, unknown>;

/** What the consistency checks need to know about one target. */
export type Target = {
  name: string;
  /** The build settings of each configuration, with those inherited from the project. */
  configurations: Dictionary[];
  infoPlist: Dictionary;
  entitlements: Dictionary;
  /** The text of the privacy manifest, or null if the target has none. */
  privacyManifest: string | null;
  swiftSource: string;
  dependencyNames: string[];
  embeds: {
    name: string;
    subfolderSpec: number;
    isAfterScriptPhase: boolean;
  }[];
};

export function readTargets(
  objects: XcodeObjects,
  iosPaths: string[],
): Target[] {
  const project = Object.values(objects).find(
    object => object.isa === 'PBXProject',
  )!;
  const getObjects = (object: XcodeObject, key: string): XcodeObject[] =>
    getIds(object, key).map(id => objects[id]);
  const getConfigurations = (object: XcodeObject): XcodeObject[] =>
    getObjects(
      objects[String(object.buildConfigurationList)],
      'buildConfigurations',
    );
  const targets = getObjects(project, 'targets');

  function getEmbeds(target: XcodeObject): Target['embeds'] {
    // CocoaPods' manifest check comes first in every target and has no effect on the product.
    const phases = getObjects(target, 'buildPhases').filter(
      phase => phase.name !== '[CP] Check Pods Manifest.lock',
    );
    return phases.flatMap((phase, index) =>
      (phase.isa === 'PBXCopyFilesBuildPhase'
        ? getObjects(phase, 'files')
        : []
      ).map(file => ({
        name: String(
          targets.find(candidate => candidate.productReference === file.fileRef)
            ?.name,
        ),
        subfolderSpec: Number(phase.dstSubfolderSpec),
        isAfterScriptPhase: phases
          .slice(0, index)
          .some(earlier => earlier.isa === 'PBXShellScriptBuildPhase'),
      })),
    );
  }

  return targets.map(target => {
    const configurations = getConfigurations(target).map(
      ({ name, buildSettings }) => ({
        ...(getConfigurations(project).find(
          inherited => inherited.name === name,
        )?.buildSettings as Dictionary),
        ...(buildSettings as Dictionary),
      }),
    );
    const targetPaths = getTargetPaths(objects, target, iosPaths);
    const manifestPath = targetPaths.find(iosPath =>
      iosPath.endsWith('PrivacyInfo.xcprivacy'),
    );
    return {
      name: String(target.name),
      configurations,
      infoPlist: plist.parse(
        readIosFile(String(configurations[0].INFOPLIST_FILE)),
      ),
      entitlements: plist.parse(
        readIosFile(String(configurations[0].CODE_SIGN_ENTITLEMENTS)),
      ),
      privacyManifest:
        manifestPath === undefined ? null : readIosFile(manifestPath),
      swiftSource: targetPaths
        .filter(iosPath => iosPath.endsWith('.swift'))
        .map(readIosFile)
        .join('\n'),
      dependencyNames: getObjects(target, 'dependencies').map(dependency =>
        String(objects[String(dependency.target)].name),
      ),
      embeds: getEmbeds(target),
    };
  });
}
