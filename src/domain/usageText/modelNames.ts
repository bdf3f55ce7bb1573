import { compilePattern, joinWordings } from './vocabulary';

export type ModelName = {
  name: string;
  /** True if a word such as "only" marks it as a model. */
  isMarked: boolean;
  /** True if it begins with a family in the vocabulary. */
  isKnown: boolean;
};

const MAX_LINE_LENGTH = 60;
const FAMILY = joinWordings('modelFamily');
const SUFFIX = joinWordings('modelSuffix');

const EDGE_PUNCTUATION = /^[\s()[\]·.,:>-]+|[\s()[\]·:]+$/g;
const MARK = compilePattern(`^${joinWordings('modelPrefix')} | ${SUFFIX}$`);
const NAME = /^[a-z][a-z\d.-]*(?: [a-z\d.-]+){0,3}$/i;
const NOT_NAME = compilePattern(joinWordings('notModelName'));
const PRODUCT_NAME = compilePattern(`^${joinWordings('productName')}$`);
const KNOWN_NAME = compilePattern(`^(?:claude )?${FAMILY}`);
/** Finds "Sonnet only" at the end of other text, where a line break was lost. */
const TRAILING_MARKED_NAME = compilePattern(
  `${FAMILY}[\\s\\d.]{0,5}${SUFFIX}$`,
);

/** Gives a name in one letter case its usual capitals, so that each model has one spelling. */
function capitalizeName(name: string): string {
  if (name !== name.toLowerCase() && name !== name.toUpperCase()) {
    return name;
  }
  return name
    .toLowerCase()
    .replace(/\bgpt|\b[a-z]/g, initial => initial.toUpperCase());
}

/** Returns the model that the whole of `line` names, or null if it is not a name. */
export function parseModelName(line: string): ModelName | null {
  const trimmedLine = line
    .slice(-MAX_LINE_LENGTH)
    .replace(EDGE_PUNCTUATION, '');
  if (trimmedLine === '') {
    return null;
  }
  const label = TRAILING_MARKED_NAME.exec(trimmedLine)?.[0] ?? trimmedLine;
  const name = label.replace(MARK, '');
  const isTruncated = label === trimmedLine && line.length > MAX_LINE_LENGTH;
  if (
    isTruncated ||
    !NAME.test(name) ||
    NOT_NAME.test(name) ||
    PRODUCT_NAME.test(name)
  ) {
    return null;
  }
  return {
    name: capitalizeName(name),
    isMarked: name !== label,
    isKnown: KNOWN_NAME.test(name),
  };
}

const PARENTHESIZED_NAME = /^ ?\(([a-z][^()]{0,60})\)/i;
const SEPARATED_NAME = /^ ?[·-]([^\n·:]{1,60})/;
const ADJACENT_NAME = compilePattern(
  `^[^\\S\\n]?(?:${joinWordings('modelLead')} )?(${FAMILY}(?:[.-][a-z\\d]{1,12}){0,6})`,
);

/** Returns the known model that `text` begins with, as in "Weekly Opus" and "limit for Opus". */
export function parseAdjacentName(text: string): string | null {
  const match = ADJACENT_NAME.exec(text);
  return match && capitalizeName(match[1]);
}

/** Returns the model in the text after a weekly label: "(Opus)", "· Opus" or "Opus". */
export function parseLabelArgument(text: string): string | null {
  const parenthesized = PARENTHESIZED_NAME.exec(text)?.[1].replace(/\n/g, ' ');
  if (parenthesized !== undefined) {
    const name = parenthesized.replace(MARK, '').trim();
    return PRODUCT_NAME.test(name) ? null : capitalizeName(name);
  }
  const separated = SEPARATED_NAME.exec(text)?.[1] ?? '';
  return parseModelName(separated)?.name ?? parseAdjacentName(text);
}

/** The number of lines above a value that are searched for its model's name. */
const MAX_NAME_DISTANCE = 3;

/** Returns the model named on one of the last lines of `text`. A marked or known name is preferred. */
export function findModelLine(text: string): ModelName | null {
  const names = text
    .trim()
    .split('\n')
    .slice(-MAX_NAME_DISTANCE)
    .map(parseModelName)
    .reverse();
  return names.find(name => name?.isMarked || name?.isKnown) ?? names[0];
}
