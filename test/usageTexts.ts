export const STAND_IN_TEXT =
  'Current session · 42% used · Resets 3:15pm\nCurrent week (all models) · 18% used · Resets Mon 9:00am';

export const PARSE_ERROR =
  "Couldn't find usage numbers — check you copied the whole panel.";
