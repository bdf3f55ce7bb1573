import type { ComponentType } from 'react';
import { EditWindowSheet } from '../screens/editWindow/EditWindowSheet';
import { StartRefusalSheet } from '../screens/startWindow/StartRefusalSheet';
import { StartSheet } from '../screens/startWindow/StartSheet';
import type { SheetName, SheetProps } from '../store/ui/sheetRequests';

export const SHEET_COMPONENTS: {
  [Name in SheetName]: ComponentType<SheetProps<Name>>;
} = {
  editWindow: EditWindowSheet,
  start: StartSheet,
  startRefusal: StartRefusalSheet,
};
