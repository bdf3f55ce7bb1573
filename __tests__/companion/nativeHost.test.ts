import fs from 'node:fs';

const readMatches = (path, pattern) =>
  [...fs.readFileSync(path, 'utf8').matchAll(pattern)]
    .map(match => match[1])
    .sort();

test('Swift handles exactly the requests that the core sends', () => {
  const sentMethods = readMatches(
    'src/companion/native/createNativeServices.ts',
    /bindRequest\(\s*'([\w.]+)'/g,
  );

  expect(sentMethods).toContain('storage.getItem');
  expect(
    readMatches('ios/BatnapMac/Host/HostRequests.swift', /case "([\w.]+)":/g),
  ).toEqual(sentMethods);
});

test('Swift exports exactly the members of NativeHost', () => {
  const memberPattern = /^ {2}(\w+)(?:\(|: string;)/gm;
  const members = [
    ...readMatches('src/companion/native/NativeHost.ts', memberPattern),
    ...readMatches('src/companion/scanner/TranscriptHost.ts', /^ {2}(\w+)\(/gm),
  ].sort();
  const [protocolBody] = readMatches(
    'ios/BatnapMac/Host/ScriptHost.swift',
    /: JSExport \{(.*?)\n\}/gs,
  );

  expect(
    [...protocolBody.matchAll(/(?:var|func) (\w+)/g)]
      .map(match => match[1])
      .sort(),
  ).toEqual(members);
});
