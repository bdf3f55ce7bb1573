import { parseUsageText } from '../../../src/domain/usageText/parseUsageText';
import cases from './fixtures/usageTextCases.json';
import { summarizeResult } from './summarizeResult';

const DAMAGES = {
  'as printed': text => text,
  'in upper case': text => text.toUpperCase(),
  'in lower case': text => text.toLowerCase(),
  'with CRLF': text => text.replace(/\n/g, '\r\n'),
  'with lone CR': text => text.replace(/\n/g, '\r'),
  'with blank lines': text => text.replace(/\n/g, '\n \n\n'),
  'with no-break spaces': text => text.replace(/ /g, '\u00a0'),
  'with narrow spaces': text => text.replace(/ /g, '\u202f'),
  'with curly apostrophes': text => text.replace(/'/g, '’'),
  'with ANSI colors': text => text.replace(/^.+$/gm, '\x1b[1;34m$&\x1b[0m'),
  'with lost line breaks': text => text.replace(/\n/g, ''),
  'with spaces for line breaks': text => text.replace(/\n(?!gain)/g, ' '),
  'with lost spaces': text => text.replace(/(?<!luna) /gi, ''),
  'in decomposed Unicode': text => text.normalize('NFD'),
  'printed twice': text => `${text}\n${text}`,
};

describe.each(Object.entries(DAMAGES))('%s', (_name, applyDamage) => {
  test.each(cases)('$id', ({ text, now, timeZone, expected }) => {
    const result = parseUsageText(applyDamage(text), {
      now: Date.parse(now),
      timeZone,
    });

    expect(summarizeResult(result)).toEqual(expected);
  });
});
