/** Every sheet, with its parameters. */
export type SheetRequest =
  | { name: 'start' }
  | { name: 'startRefusal'; windowId: string; end: number }
  | { name: 'editWindow' };

export type SheetName = SheetRequest['name'];

export type SheetProps<Name extends SheetName> = Omit<
  Extract<SheetRequest, { name: Name }>,
  'name'
>;
