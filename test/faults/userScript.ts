import { getLiveRows } from '../../src/domain/tables/tables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { selectAccounts } from '../../src/store/accounts/accountSelectors';
import {
  deleteAccount,
  saveAccount,
  switchAccount,
} from '../../src/store/accounts/accountThunks';
import { sendTestAlert } from '../../src/store/alerts/alertThunks';
import { savePrices } from '../../src/store/analytics/priceThunks';
import {
  allowCalendarAccess,
  turnCalendarOn,
} from '../../src/store/focus/calendarThunks';
import {
  chooseNoise,
  startFocusChain,
  stopRunningChain,
} from '../../src/store/focus/focusThunks';
import { changeWakeAlarm } from '../../src/store/glance/alarmThunks';
import { buyPro, restorePurchase } from '../../src/store/pro/proThunks';
import {
  composeKickoff,
  copyKickoffAndStart,
  shareKickoff,
} from '../../src/store/queue/kickoffThunks';
import {
  readFormSource,
  saveItem,
} from '../../src/store/queue/queueFormThunks';
import { selectQueuedItems } from '../../src/store/queue/queueSelectors';
import { draftChanged } from '../../src/store/queue/queueSlice';
import {
  deleteItem,
  moveItem,
  toggleSelection,
} from '../../src/store/queue/queueThunks';
import { cloudDeletionRequested } from '../../src/store/sync/syncSlice';
import { setSyncOn } from '../../src/store/sync/syncThunks';
import { undoToastEdits } from '../../src/store/tables/tableThunks';
import { openTab } from '../../src/store/ui/openTab';
import {
  savePastedReading,
  saveResetPlan,
} from '../../src/store/usageWindow/weekThunks';
import { selectLatestWindow } from '../../src/store/usageWindow/windowSelectors';
import {
  editCurrentWindow,
  startCurrentWindow,
} from '../../src/store/usageWindow/windowThunks';

const PRICES = {
  input: 3,
  output: 15,
  cacheRead: 0.3,
  cacheWrite5m: 3.75,
  cacheWrite1h: 6,
};

/** Returns a step that dispatches the action that `createAction` builds from the current state. */
function createStep(createAction) {
  return app =>
    app.dispatch(
      createAction(app.store.getState(), app.services.clock.getNow()),
    );
}

export function addIdea(text) {
  return dispatch =>
    dispatch(
      saveItem(dispatch(readFormSource({})), {
        text,
        project: 'Batnap',
        repoPath: '~/batnap',
        branch: 'main',
      }),
    );
}

export async function leaveApp(app, durationMs = 0) {
  await app.setForeground(false);
  await app.advanceClock(durationMs);
  await app.setForeground(true);
}

const turnAlarmOn = createStep(state =>
  changeWakeAlarm(selectLatestWindow(state).id, true),
);

export const pasteUsage = createStep((_state, now) =>
  savePastedReading(
    {
      session: { pct: 42, resetsAt: now + 4 * HOUR_MS },
      weekly: { pct: 18, resetsAt: now + 3 * DAY_MS },
      models: [{ model: 'Opus', pct: 30 }],
    },
    now,
  ),
);

const switchToNewestAccount = createStep(state =>
  switchAccount(selectAccounts(state).at(-1).id),
);

/**
 * One user's actions across every feature, in order, by name. The script ends with
 * two accounts, a running window and chain, and sync on.
 */
export const USER_STEPS = {
  launch: app => app.relaunch(),
  'start a window': createStep(() => startCurrentWindow(null)),
  'turn the alarm on': turnAlarmOn,
  'add an idea': createStep(() => addIdea('Fix login')),
  'add a second idea': createStep(() => addIdea('Add tests')),
  'move an idea': createStep(state =>
    moveItem(selectQueuedItems(state)[0].id, 1),
  ),
  'delete an idea': createStep(state =>
    deleteItem(selectQueuedItems(state)[0].id),
  ),
  'undo the deletion': createStep(undoToastEdits),
  'tick an idea': createStep(state =>
    toggleSelection(selectQueuedItems(state).slice(0, 1)),
  ),
  'compose a kickoff': createStep(composeKickoff),
  'share the kickoff': createStep(() => shareKickoff('Kickoff')),
  'wait half an hour': app => app.advanceClock(30 * MINUTE_MS),
  'paste usage': pasteUsage,
  'open the paywall': createStep(() => openTab('Focus')),
  'buy Pro': createStep(buyPro),
  'turn the calendar on': createStep(turnCalendarOn),
  'allow calendar access': createStep(allowCalendarAccess),
  'choose a noise': createStep(() => chooseNoise('rain')),
  'start a chain': createStep(startFocusChain),
  'leave during a focus': app => leaveApp(app, 26 * MINUTE_MS),
  'type a percent': createStep(() => editCurrentWindow({ pct: 70 })),
  'turn sync on': createStep(() => setSyncOn(true)),
  'stop the chain': createStep(stopRunningChain),
  'return after 100 days': app => leaveApp(app, 100 * DAY_MS),
  'add an account': createStep(() => saveAccount(null, 'Client')),
  'switch to that account': switchToNewestAccount,
  'copy the kickoff and start': createStep(copyKickoffAndStart),
  'paste its usage': pasteUsage,
  'turn its alarm on': turnAlarmOn,
  'start its chain': createStep(startFocusChain),
  relaunch: app => app.relaunch(),
  'delete that account': createStep(state =>
    deleteAccount(selectAccounts(state).at(-1).id),
  ),
  'delete the iCloud data': createStep(() => cloudDeletionRequested()),
  'turn sync on again': createStep(() => setSyncOn(true)),
  'restore the purchase': createStep(restorePurchase),
  'add another account': createStep(() => saveAccount(null, 'Work')),
  'switch to the other account': switchToNewestAccount,
  'paste usage again': pasteUsage,
  'plan a reset': createStep(() =>
    saveResetPlan({ hour: 11, minute: 0, weekdays: [1] }),
  ),
  'edit a price': createStep(() => savePrices('my-model', PRICES)),
  'add a last idea': createStep(() => addIdea('Read docs')),
  'send a test alert': createStep(sendTestAlert),
  'start a last chain': createStep(startFocusChain),
  'type a draft': createStep(() =>
    draftChanged({ id: 'draft', itemId: null, changes: { text: 'Rename' } }),
  ),
  'leave during the last focus': app => leaveApp(app, 26 * MINUTE_MS),
};

export function getIdeaTexts(app) {
  return getLiveRows(app.store.getState().tables.queueItems)
    .map(item => item.text)
    .sort();
}
