/** Returns each instance method of Objective-C `source` as its selector followed by its types. */
function getMethodSignatures(source: string): string[] {
  return [...source.matchAll(/^- \(([^;{]+)[;{]/gm)].map(([, declaration]) =>
    `(${declaration}`
      .replace(/(:\s*\([^)]*\))\s*\w+/g, '$1')
      .replace(/\s+|_Nullable|_Nonnull/g, ''),
  );
}

/** Returns a problem for each method of a generated protocol in `specHeader` that no adapter implements. */
export function findMissingSelectors(
  specHeader: string,
  adapterSources: string[],
  classNamesByModule: Record<string, string>,
): string[] {
  return [
    ...specHeader.matchAll(/@protocol (\w+)Spec <[^>]+>([\s\S]*?)@end/g),
  ].flatMap(([, moduleName, protocolBody]) => {
    const implementationPattern = new RegExp(
      `@implementation ${classNamesByModule[moduleName]}\\b`,
    );
    const adapterSource = adapterSources.find(source =>
      implementationPattern.test(source),
    );
    if (adapterSource === undefined) {
      return [
        `${moduleName} has no adapter class in codegenConfig.ios.modulesProvider`,
      ];
    }
    const implemented = getMethodSignatures(adapterSource);
    return getMethodSignatures(protocolBody)
      .filter(signature => !implemented.includes(signature))
      .map(
        signature =>
          `The adapter of ${moduleName} does not implement ${signature}`,
      );
  });
}
