/**
 * The wordings of one language. Each entry is a regular expression without capturing
 * groups. Letter case is ignored, and a space matches a space, a line break or nothing.
 */
export type Wordings = {
  sessionLabel?: string[];
  weeklyLabel?: string[];
  /** Labels that status lines use too. They count only with a reset, "used" or "left". */
  shortSessionLabel?: string[];
  shortWeeklyLabel?: string[];
  /** Starts a block that is not a usage limit. */
  otherLabel?: string[];
  /** Follows a model's name, and gives the next session and weekly labels to that model. */
  groupHeading?: string[];
  /** After it, a bare percent means percent left. */
  remainingHeading?: string[];
  /** Skipped, although it contains a label or a percent. */
  caption?: string[];
  /** Says that no window has started. */
  idle?: string[];

  /** Openings of a message, each followed by the name of a limit and `limitNoun`. */
  exhaustedLead?: string[];
  warningLead?: string[];
  limitNoun?: string[];
  /** A message that means 100% and names no limit. */
  exhaustedMessage?: string[];
  /** Follows a label, and means 100%. */
  exhaustedSuffix?: string[];

  /** Precedes a reset phrase. */
  resetCue?: string[];
  /** Precedes a reset phrase, but only in a message. */
  retryCue?: string[];
  /** Follows a reset phrase. */
  trailingResetCue?: string[];
  /** Skipped before and inside a reset phrase. */
  connective?: string[];
  am?: string[];
  pm?: string[];
  today?: string[];
  tomorrow?: string[];
  dayUnit?: string[];
  hourUnit?: string[];
  minuteUnit?: string[];
  secondUnit?: string[];

  /** Stands before or after a percent. */
  used?: string[];
  left?: string[];

  /** Leads from a label or a message to the name of its model. */
  modelLead?: string[];
  /** Marks the text after it, or before it, as a model's name. */
  modelPrefix?: string[];
  modelSuffix?: string[];
  /** Beginnings of model names that are accepted without such a mark. */
  modelFamily?: string[];
  /** Text that contains one of these is not a model's name. */
  notModelName?: string[];
  /** A plan or a product, which can stand where a model's name does. */
  productName?: string[];
};

export type Vocabulary = Wordings & {
  /** One entry per weekday, from Sunday. */
  weekdays?: string[];
  /** One entry per month, from January. */
  months?: string[];
};

/** A percent. It may directly follow a clock time, when a line break is lost. */
export const PERCENT =
  '(?:(?<!-)-|(?<!\\d|\\d:)|(?<=\\d:\\d\\d))\\d{1,12}(?:[.,]\\d{1,20})? %';
