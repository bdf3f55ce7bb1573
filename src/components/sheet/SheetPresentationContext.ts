import { createContext } from 'react';

export type SheetPresentation = {
  /** False while the sheet animates out. */
  isOpen: boolean;
  /** Called once the sheet has left the screen, also after a drag or a tap on the backdrop. */
  onDismissed: () => void;
};

export const SheetPresentationContext = createContext<SheetPresentation | null>(
  null,
);
