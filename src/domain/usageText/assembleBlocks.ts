import {
  createBlock,
  EXHAUSTED_PERCENT,
  parsePercentNumber,
  type Block,
  type BlockSubject,
} from './block';
import {
  findModelLine,
  parseLabelArgument,
  parseModelName,
  type ModelName,
} from './modelNames';
import { parseNamedMessage } from './parseMessage';
import { readLeadingResetPhrase } from './resetPhrase';
import type { Token } from './tokenize';
import { compilePattern, joinWordings } from './vocabulary';

type MainLimit = 'session' | 'weekly';

type Assembly = {
  blocks: Block[];
  /** The last of `blocks`, which receives the next values. */
  current: Block;
  /** True once a session or weekly block has begun. */
  hasMainLimit: boolean;
  /** True after a heading that makes bare percents mean percent left. */
  isRemaining: boolean;
  /** The model whose heading the next labels belong to, and the labels that it still expects. */
  group: { model: string; expectedLimits: MainLimit[] } | null;
};

const USED = compilePattern(joinWordings('used'));
const LEFT = compilePattern(joinWordings('left'));
const LETTER = /[a-z|]/i;

function getLastLine(text: string): string {
  return text.slice(text.lastIndexOf('\n') + 1);
}

function isOnOwnLine({ textBefore, textAfter }: Token): boolean {
  return textBefore.endsWith('\n') && /^[\n:]/.test(textAfter);
}

function openBlock(assembly: Assembly, block: Block): void {
  assembly.blocks.push(block);
  assembly.current = block;
  assembly.hasMainLimit ||= ['session', 'weekly'].includes(block.limit);
}

function openGroup(assembly: Assembly, model: ModelName | null): void {
  assembly.group = model && {
    model: model.name,
    expectedLimits: ['session', 'weekly'],
  };
}

function isAwaitingReset({ origin, reset }: Block): boolean {
  return origin === 'message' && reset === null;
}

/** Returns the model that a session or weekly label belongs to, or null if it is the account's own. */
function findLabelModel(
  assembly: Assembly,
  token: Token,
  limit: MainLimit,
): string | null {
  const menuHeading = assembly.isRemaining
    ? findModelLine(token.textBefore)
    : null;
  if (menuHeading?.isKnown) {
    openGroup(assembly, menuHeading);
  }
  const { group } = assembly;
  if (group?.expectedLimits.includes(limit)) {
    group.expectedLimits = limit === 'session' ? ['weekly'] : [];
    return group.model;
  }
  assembly.group = null;
  const prefix = parseModelName(getLastLine(token.textBefore));
  if (prefix?.isKnown) {
    return prefix.name;
  }
  if (limit === 'session') {
    return null;
  }
  const prefixName = assembly.hasMainLimit ? prefix?.name : null;
  return parseLabelArgument(token.textAfter) ?? prefixName ?? null;
}

function addLabel(
  assembly: Assembly,
  token: Token,
  limit: MainLimit,
  origin: 'label' | 'shortLabel',
): void {
  const model = findLabelModel(assembly, token, limit);
  if (model === null) {
    // Under the heading of a menu, a short label cannot be a status line's.
    openBlock(
      assembly,
      createBlock({ limit }, assembly.isRemaining ? 'label' : origin),
    );
    return;
  }
  // A model's reading is its weekly percent, so its 5-hour row is skipped.
  const subject: BlockSubject =
    limit === 'weekly' ? { limit: 'model', model } : { limit: 'other' };
  openBlock(assembly, createBlock(subject, 'label'));
}

/** Opens a model's block if the text before a value names a model. */
function addModelLine(assembly: Assembly, { textBefore }: Token): void {
  const { current, hasMainLimit } = assembly;
  const model = LETTER.test(textBefore) ? findModelLine(textBefore) : null;
  if (model === null || current.origin === 'message') {
    return;
  }
  const subject: BlockSubject = { limit: 'model', model: model.name };
  const isInWeek = current.limit === 'weekly' || current.limit === 'model';
  const isComplete = current.percent !== null && current.reset !== null;
  if (model.isMarked || (model.isKnown && isInWeek)) {
    openBlock(assembly, createBlock(subject, 'label'));
  } else if (model.isKnown ? hasMainLimit : isInWeek && isComplete) {
    openBlock(assembly, createBlock(subject, 'bareName'));
  }
}

function addPercent({ current, isRemaining }: Assembly, token: Token): void {
  const { text, textBefore, textAfter } = token;
  const isUsed = USED.test(text);
  const isLeft = !isUsed && (isRemaining || LEFT.test(text));
  const isQualified = isUsed || isLeft;
  const lineStart = getLastLine(textBefore);
  const isInProse =
    LETTER.test(lineStart) && !parseModelName(lineStart)?.isMarked;
  const previous = current.percent;
  // "43% 43% used" repeats the percent, and only the second one has its qualifier.
  const isRepetition =
    previous?.isQualified === false && textBefore.trim() === '';
  const isAccepted =
    previous === null
      ? isQualified || !isInProse
      : isQualified && !isInProse && (previous.isInProse || isRepetition);
  if (!isAccepted || current.origin === 'message') {
    return;
  }
  const number = parsePercentNumber(text) ?? 0;
  // toFixed removes the binary rounding error of the subtraction.
  const value = isLeft ? Number((100 - number).toFixed(10)) : number;
  current.percent = { value, isQualified, isInProse };
  if (isRemaining) {
    // A menu row prints its reset without a cue.
    current.reset ??= readLeadingResetPhrase(textAfter).phrase;
  }
}

function addExhaustedMessage(assembly: Assembly, token: Token): void {
  // "Weekly limit reached. Your limit will reset at 4pm" is one message.
  if (isAwaitingReset(assembly.current)) {
    return;
  }
  // In a panel, "Limit reached" stands in for the percent of its row.
  const { current } = assembly;
  if (
    current.limit !== 'other' &&
    current.origin === 'label' &&
    current.percent === null &&
    token.textBefore.trim() === ''
  ) {
    current.percent = EXHAUSTED_PERCENT;
    return;
  }
  const model = parseModelName(getLastLine(token.textBefore));
  const subject: BlockSubject = model?.isKnown
    ? { limit: 'model', model: model.name }
    : { limit: 'unnamed' };
  openBlock(assembly, createBlock(subject, 'message', EXHAUSTED_PERCENT));
}

function addToken(assembly: Assembly, token: Token): void {
  switch (token.kind) {
    case 'sessionLabel':
      return addLabel(assembly, token, 'session', 'label');
    case 'weeklyLabel':
      return addLabel(assembly, token, 'weekly', 'label');
    case 'shortSessionLabel':
      return addLabel(assembly, token, 'session', 'shortLabel');
    case 'shortWeeklyLabel':
      return addLabel(assembly, token, 'weekly', 'shortLabel');
    case 'otherLabel':
      // A message may mention credits before it gives its reset.
      if (!isAwaitingReset(assembly.current) || isOnOwnLine(token)) {
        openBlock(assembly, createBlock({ limit: 'other' }, 'label'));
      }
      return;
    case 'groupHeading':
      openGroup(assembly, parseModelName(getLastLine(token.textBefore)));
      return openBlock(assembly, createBlock({ limit: 'other' }, 'label'));
    case 'remainingHeading':
      assembly.isRemaining = true;
      return;
    case 'namedMessage':
      return openBlock(assembly, parseNamedMessage(token));
    case 'exhaustedMessage':
      return addExhaustedMessage(assembly, token);
    case 'exhaustedSuffix':
      assembly.current.origin = 'message';
      assembly.current.percent = EXHAUSTED_PERCENT;
      return;
    case 'retryCue':
      if (isAwaitingReset(assembly.current)) {
        assembly.current.reset = token.reset;
      }
      return;
    case 'caption':
      return addModelLine(assembly, token);
    case 'idle':
      addModelLine(assembly, token);
      assembly.current.isIdle = true;
      return;
    case 'resetCue':
    case 'trailingResetCue':
      addModelLine(assembly, token);
      assembly.current.reset ??= token.reset;
      return;
    case 'percent':
      addModelLine(assembly, token);
      return addPercent(assembly, token);
  }
}

/** Groups `tokens` into blocks. A label or a message opens a block, which takes the values after it. */
export function assembleBlocks(tokens: Token[]): Block[] {
  const assembly: Assembly = {
    blocks: [],
    current: createBlock({ limit: 'other' }, 'label'),
    hasMainLimit: false,
    isRemaining: false,
    group: null,
  };
  tokens.forEach(token => addToken(assembly, token));
  return assembly.blocks;
}
