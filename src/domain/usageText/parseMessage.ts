import {
  createBlock,
  EXHAUSTED_PERCENT,
  parsePercentNumber,
  type Block,
  type BlockSubject,
} from './block';
import { parseAdjacentName, parseModelName } from './modelNames';
import type { Token } from './tokenize';
import { compilePattern, joinWordings } from './vocabulary';

const EXHAUSTED_LEAD = compilePattern(`^${joinWordings('exhaustedLead')}`);
const LEAD = compilePattern(`^${joinWordings('exhaustedLead', 'warningLead')}`);
const OTHER_LABEL = compilePattern(joinWordings('otherLabel', 'caption'));
const SESSION_LABEL = compilePattern(joinWordings('sessionLabel'));
const WEEKLY_LABEL = compilePattern(joinWordings('weeklyLabel'));
const LIMIT_WORDS = compilePattern(
  joinWordings('weeklyLabel', 'sessionLabel', 'limitNoun'),
);

/** Classifies the name of a limit, such as "weekly limit" or "Opus limit". */
function parseSubject(limitName: string): BlockSubject {
  if (OTHER_LABEL.test(limitName)) {
    return { limit: 'other' };
  }
  const model = parseModelName(limitName.replace(LIMIT_WORDS, ''));
  if (SESSION_LABEL.test(limitName)) {
    return { limit: model?.isKnown ? 'other' : 'session' };
  }
  if (model !== null) {
    return { limit: 'model', model: model.name };
  }
  return { limit: WEEKLY_LABEL.test(limitName) ? 'weekly' : 'unnamed' };
}

/** Returns the block of a message such as "You've hit your weekly limit". */
export function parseNamedMessage({ text, textAfter }: Token): Block {
  const subject = parseSubject(text.replace(LEAD, ''));
  const model = parseAdjacentName(textAfter);
  const value = EXHAUSTED_LEAD.test(text) ? 100 : parsePercentNumber(text);
  return createBlock(
    model === null ? subject : { limit: 'model', model },
    'message',
    value === null ? null : { ...EXHAUSTED_PERCENT, value },
  );
}
