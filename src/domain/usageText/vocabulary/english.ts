import { PERCENT, type Vocabulary } from './Vocabulary';

/** The 5 of "5h", unless it is part of a duration such as "in 2d 5h". */
const FIVE = '5(?<!(?:in |\\dd |days? )5)';
const BEFORE_VALUE = '(?=[\\s:·=(-]{0,4}(?:\\d[\\d.,]{0,5} %|reset))';

const MODEL_FAMILIES = ['opus', 'sonnet', 'haiku', 'fable', 'luna', 'gpt'];

export const ENGLISH: Vocabulary = {
  sessionLabel: [
    'current session',
    'session \\(5 h(?:ou)?r?s?\\)',
    'session (?:usage )?limit',
    `${FIVE} -? h(?:ou)?r? (?:usage )?limit`,
  ],
  weeklyLabel: [
    'current week',
    'this week',
    'all models',
    'weekly \\(7 days?\\)',
    'weekly (?:usage )?limits?',
  ],
  shortSessionLabel: [
    `session${BEFORE_VALUE}`,
    `${FIVE}(?<!\\d5)h${BEFORE_VALUE}`,
  ],
  shortWeeklyLabel: [
    `week(?:ly)?${BEFORE_VALUE}`,
    `weekly(?= (?:[·(-]|${MODEL_FAMILIES.join('|')}))`,
  ],
  otherLabel: [
    'total cost',
    'extra usage(?: limit)?',
    'credits',
    'credit limit',
    'context(?: window)?(?: limit)?',
    'monthly(?:[a-z\\s]{0,20}?limit)?',
    'spend(?:ing)? limit',
    'claude design',
    'code review',
    "(?:this week's )?usage by (?:product|model)",
    "what's contributing",
  ],
  groupHeading: ['limit:'],
  remainingHeading: ['rate limits? remaining'],
  caption: [
    `\\+${PERCENT}(?: weekly limits?)?`,
    `(?:up to )?${PERCENT} of(?: your (?:weekly|session) limits?)?`,
    `${PERCENT} (?:higher|more)`,
    '(?:of|to|towards?|against) (?:your|the) (?:weekly|session) limits?',
    'separate weekly limit',
    "you haven't used.{1,30}?(?:yet|this week)",
    'rate limits?',
  ],
  idle: ['starts when a message is sent', 'starts with your first message'],

  exhaustedLead: ["you(?:'ve| have) (?:hit|reached) (?:your|the)"],
  warningLead: [
    `you(?:'ve| have) used ${PERCENT} of (?:your|the)`,
    'approaching(?: your| the)?',
  ],
  limitNoun: ['(?:usage )?limit'],
  exhaustedMessage: [
    '(?:usage )?limit reached',
    'your limit will(?= reset)',
    'out of (?:free messages|extra usage)',
  ],
  exhaustedSuffix: ['reached(?<=limit reached)'],

  resetCue: ['reset(?:s|ting| time)?'],
  retryCue: [
    'try again',
    'until',
    'continuing automatically',
    '\\|(?=\\d{10})',
  ],
  connective: ['at', 'on', 'in', 'and', 'about'],
  am: ['a\\.? m(?!erica)\\.?'],
  pm: ['p\\.? m\\.?'],
  today: ['today'],
  tomorrow: ['tomorrow'],
  dayUnit: ['day', 'd'],
  hourUnit: ['hour', 'hr', 'h'],
  minuteUnit: ['minute', 'min', 'm'],
  secondUnit: ['second', 'sec', 's'],
  weekdays: [
    'sun(?:day)?',
    'mon(?:day)?',
    'tue(?:sday|s)?',
    'wed(?:nesday)?',
    'thu(?:rsday|rs)?',
    'fri(?:day)?',
    'sat(?:urday)?',
  ],
  months: [
    'jan(?:uary?)?',
    'feb(?:ruary?)?',
    'mar(?:ch)?',
    'apr(?:il)?',
    'may',
    'june?',
    'july?',
    'aug(?:ust)?',
    'sep(?:tember|t)?',
    'oct(?:ober)?',
    'nov(?:ember)?',
    'dec(?:ember)?',
  ],

  used: ['used'],
  // Codex brackets its bar, which tells the direction when "left" is cut off.
  left: ['left', 'remaining', '\\[ \\]'],

  modelLead: ['for'],
  modelSuffix: ['only'],
  modelFamily: MODEL_FAMILIES,
  notModelName: [
    'limit|usage|updated|learn',
    '\\b(?:the|your?|my|and|of|for|to|on|per|is|no|current|plan)\\b',
  ],
  productName: [
    '(?:free|pro|max|plus|team)(?: \\d+x)?(?: plan)?',
    'claude(?: code)?',
    'codex',
    'cowork',
    'chats',
  ],
};
