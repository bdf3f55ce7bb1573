import { hashText } from '../../domain/transcripts/hashText';
import { recordReading } from '../../domain/transcripts/limitReadings';
import { recordResponse } from '../../domain/transcripts/usageHistory';
import type { KeyValueStore } from '../../services/KeyValueStore';
import {
  parseScanRecord,
  serializeScanRecord,
  type ScanRecord,
} from './scanRecord';
import { createScanState, type ScanChanges, type ScanState } from './scanState';

const MAX_JOURNAL_LENGTH = 1000;

/** Checkpoints grow geometrically, so that a long scan writes only a few. */
const CHECKPOINT_GROWTH_FACTOR = 3;

/**
 * Stores a scan under two keys: a large snapshot that is seldom written, and a small
 * journal of the changes since. Each write holds offsets together with the rows
 * before them, so a kill at any point neither loses nor repeats a row.
 */
export type ScanStorage = {
  state: ScanState;
  /** Saves during a scan, each time the unsaved part has far outgrown the saved one. */
  saveCheckpoint(): Promise<void>;
  /** Saves everything. `beforeSnapshot` runs if the journal is full, and may change the history freely. */
  save(beforeSnapshot: () => void): Promise<void>;
};

function createChanges(record?: ScanRecord): ScanChanges {
  return {
    cursors: new Set(record?.cursors),
    responses: new Set(record?.responses),
    readings: record?.readings ?? [],
  };
}

function applyRecord(state: ScanState, record: ScanRecord): void {
  const { history, cursorsByPathKey } = state;
  history.archive = record.archive ?? history.archive;
  record.cursors.forEach(cursor =>
    cursorsByPathKey.set(cursor.pathKey, cursor),
  );
  record.responses.forEach(row => recordResponse(history, row));
  record.readings.forEach(reading => recordReading(history.readings, reading));
}

/** Rejects if `store` cannot be read. Corrupt state is dropped, and the files are read again. */
export async function loadScanStorage(
  store: KeyValueStore,
  directory: string,
): Promise<ScanStorage> {
  const snapshotKey = `scan.${hashText(directory)}.snapshot`;
  const journalKey = `scan.${hashText(directory)}.journal`;
  const snapshot = parseScanRecord(await store.getItem(snapshotKey));
  const journal = parseScanRecord(await store.getItem(journalKey));

  const state = createScanState();
  let changes = createChanges();
  // A new snapshot must not adopt a journal that has outlived its own.
  let generation = snapshot?.generation ?? journal?.generation ?? 0;
  let snapshotLength = snapshot?.responses.length ?? 0;
  let isSnapshotUsable = snapshot !== null;
  if (snapshot !== null) {
    applyRecord(state, snapshot);
    if (journal?.generation === generation) {
      applyRecord(state, journal);
      changes = createChanges(journal);
    }
  }
  state.changes = changes;

  const getJournalLength = () =>
    changes.cursors.size + changes.responses.size + changes.readings.length;

  async function saveSnapshot(): Promise<void> {
    const responses = state.history.ledger.getRows();
    const text = serializeScanRecord({
      generation: ++generation,
      cursors: [...state.cursorsByPathKey.values()],
      responses,
      readings: [...state.history.readings.values()],
      archive: state.history.archive,
    });
    changes = createChanges();
    state.changes = changes;
    snapshotLength = responses.length;
    // After a failed write, the next save is a snapshot again.
    isSnapshotUsable = false;
    await store.setItem(snapshotKey, text);
    isSnapshotUsable = true;
  }

  return {
    state,

    async saveCheckpoint() {
      const threshold = snapshotLength * CHECKPOINT_GROWTH_FACTOR;
      if (getJournalLength() > Math.max(MAX_JOURNAL_LENGTH, threshold)) {
        await saveSnapshot();
      }
    },

    async save(beforeSnapshot) {
      if (!isSnapshotUsable || getJournalLength() > MAX_JOURNAL_LENGTH) {
        beforeSnapshot();
        await saveSnapshot();
        return;
      }
      const text = serializeScanRecord({
        generation,
        cursors: [...changes.cursors],
        responses: [...changes.responses],
        readings: changes.readings,
        archive: null,
      });
      await store.setItem(journalKey, text);
    },
  };
}
