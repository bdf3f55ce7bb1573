import { createContext } from 'react';

export type SheetPresentation = {
  /** False while the sheet animates out. */
  isOpen: boolean;
  /** True if the content is a BottomSheetFlatList. The sheet then has its full height. */
  isList: boolean;
};

export const SheetPresentationContext = createContext<SheetPresentation | null>(
  null,
);
