import { z } from 'zod';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';
import { focusLengthsSchema } from './focusLengths';

const busyBlockSchema = z.object({ start: instantSchema, end: instantSchema });

const phaseSchema = z.object({
  /** `wait` holds the next focus until it fits around the busy blocks. */
  kind: z.enum(['focus', 'shortBreak', 'longBreak', 'wait']),
  /** Zero-based. A cycle is an optional wait, a focus and its break. */
  cycleIndex: z.int().min(0),
  start: instantSchema,
  end: instantSchema,
});

const finishedPhaseSchema = phaseSchema.extend({
  state: z.enum(['done', 'skipped']),
});

/** This device's chain, running or ended. The table has at most one row and is never synced. */
export const focusChainSchema = rowSchema.extend({
  accountId: idSchema,
  queueItemId: idSchema.nullable(),
  lengths: focusLengthsSchema,
  /** Sorted by `start`. */
  busyBlocks: z.array(busyBlockSchema),
  start: instantSchema,
  /** The instant at which the chain stops by itself. */
  end: instantSchema,
  /** False if `end` is the 5-hour limit of a chain without a window. */
  isEndAtReset: z.boolean(),
  finishedPhases: z.array(finishedPhaseSchema),
  /** Null once the chain has ended. Its `end` includes past pauses and may exceed the chain's. */
  currentPhase: phaseSchema.nullable(),
  pausedAt: instantSchema.nullable(),
});

export type BusyBlock = z.infer<typeof busyBlockSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type PhaseKind = Phase['kind'];
export type FinishedPhase = z.infer<typeof finishedPhaseSchema>;
export type FocusChain = z.infer<typeof focusChainSchema>;
