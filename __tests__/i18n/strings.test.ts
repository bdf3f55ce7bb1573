import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from '../../src/i18n/en';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|other)$/;
/** A quoted key, or a template such as `home.pose.${pose}`. */
const KEY_LITERAL = /'(\w+\.[\w.]+)'|`(\w+\.[^`]+)`/g;

function listKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(PLURAL_SUFFIX, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

function readSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** A template's placeholder matches any one segment, and a key of an object matches its children. */
function createKeyPattern(literal) {
  const segments = literal.replace(/\$\{[^}]+\}/g, '\\w+').split('.');
  return new RegExp(`^${segments.join('\\.')}(\\.|$)`);
}

test('the source refers to every string', () => {
  const patterns = Array.from(
    readSource().matchAll(KEY_LITERAL),
    ([, key, template]) => createKeyPattern(key ?? template),
  );

  const unusedKeys = listKeys(en).filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
