import type { ComponentType } from 'react';
import { AccountsSheet } from '../screens/accounts/AccountsSheet';
import { AccountSwitcherSheet } from '../screens/accounts/AccountSwitcherSheet';
import { PricesSheet } from '../screens/analytics/PricesSheet';
import { EditWindowSheet } from '../screens/editWindow/EditWindowSheet';
import { FacesSheet } from '../screens/faces/FacesSheet';
import { FocusLinkSheet } from '../screens/focus/FocusLinkSheet';
import { FocusSettingsSheet } from '../screens/focus/FocusSettingsSheet';
import { FocusStatsSheet } from '../screens/focus/FocusStatsSheet';
import { PairingSheet } from '../screens/pairing/PairingSheet';
import { PasteUsageSheet } from '../screens/pasteUsage/PasteUsageSheet';
import { PaywallSheet } from '../screens/paywall/PaywallSheet';
import { PlanResetSheet } from '../screens/planReset/PlanResetSheet';
import { KickoffPreviewSheet } from '../screens/queue/KickoffPreviewSheet';
import { QueueItemSheet } from '../screens/queue/QueueItemSheet';
import { SentItemsSheet } from '../screens/queue/SentItemsSheet';
import { StartRefusalSheet } from '../screens/startWindow/StartRefusalSheet';
import { StartSheet } from '../screens/startWindow/StartSheet';
import type { SheetName, SheetProps } from '../store/ui/sheetRequests';

export const SHEET_COMPONENTS: {
  [Name in SheetName]: ComponentType<SheetProps<Name>>;
} = {
  accountSwitcher: AccountSwitcherSheet,
  accounts: AccountsSheet,
  editWindow: EditWindowSheet,
  faces: FacesSheet,
  focusLink: FocusLinkSheet,
  focusSettings: FocusSettingsSheet,
  focusStats: FocusStatsSheet,
  kickoffPreview: KickoffPreviewSheet,
  pairing: PairingSheet,
  pasteUsage: PasteUsageSheet,
  paywall: PaywallSheet,
  planReset: PlanResetSheet,
  prices: PricesSheet,
  queueItem: QueueItemSheet,
  sentItems: SentItemsSheet,
  start: StartSheet,
  startRefusal: StartRefusalSheet,
};

/** The sheets whose content is a virtualized list. */
export const LIST_SHEET_NAMES: readonly SheetName[] = [
  'focusLink',
  'sentItems',
];
