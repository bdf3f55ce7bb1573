import type { Page } from '@playwright/test';

/** A state to capture: a scenario, and the steps that lead from it to the screen. */
export type Shot = {
  scenario: string;
  prepare?: (page: Page) => Promise<void>;
};

/** Shots by file name. Each file in `shots/` exports one such record as `SHOTS`. */
export type Shots = Record<string, Shot>;
