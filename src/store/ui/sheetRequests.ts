/** Every sheet, with its parameters. */
export type SheetRequest =
  | { name: 'accounts' }
  | { name: 'accountSwitcher' }
  | { name: 'editWindow' }
  | { name: 'faces' }
  | { name: 'focusLink' }
  | { name: 'focusSettings' }
  | { name: 'focusStats' }
  | { name: 'kickoffPreview'; text: string }
  | { name: 'pairing' }
  | { name: 'pasteUsage'; text?: string }
  | { name: 'paywall' }
  | { name: 'planReset' }
  | { name: 'prices' }
  | { name: 'queueItem'; itemId?: string; text?: string }
  | { name: 'sentItems' }
  | { name: 'start' }
  | { name: 'startRefusal'; windowId: string; end: number };

export type SheetName = SheetRequest['name'];

export type SheetProps<Name extends SheetName> = Omit<
  Extract<SheetRequest, { name: Name }>,
  'name'
>;
