import type { Page } from '@playwright/test';
import { ANALYTICS_SCENARIOS } from '../../../dev/scenarios/analyticsScenarios';
import { openTab, tapButton } from '../../browser/previewPage';
import type { Shots } from '../Shot';

function openAnalytics(page: Page): Promise<void> {
  return openTab(page, 'Analytics');
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await openAnalytics(page);
  await page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView());
}

async function openPrices(page: Page): Promise<void> {
  await openAnalytics(page);
  await tapButton(page, 'Model prices');
}

async function editOutputPrice(page: Page): Promise<void> {
  await openPrices(page);
  await tapButton(page, /^Opus 5\.6, /);
  await page.getByLabel('Output', { exact: true }).fill('22,5');
  await tapButton(page, 'Save');
}

export const SHOTS: Shots = {
  ...Object.fromEntries(
    Object.keys(ANALYTICS_SCENARIOS).map(scenario => [
      scenario,
      { scenario, prepare: openAnalytics },
    ]),
  ),
  'analytics-eight-models': {
    scenario: 'analytics-limit-reached',
    prepare: page => scrollToText(page, 'Cost by model'),
  },
  'analytics-long-name': {
    scenario: 'pro-three-accounts',
    prepare: async page => {
      await tapButton(page, /^Switch account/);
      await page.getByRole('radio', { name: 'Northwind' }).click();
      await openAnalytics(page);
    },
  },
  'analytics-history': {
    scenario: 'analytics-runs-out',
    prepare: page => scrollToText(page, 'Recent windows'),
  },
  'analytics-prices': {
    scenario: 'analytics-limit-reached',
    prepare: editOutputPrice,
  },
  'analytics-price-edit': {
    scenario: 'analytics-runs-out',
    prepare: async page => {
      await editOutputPrice(page);
      await tapButton(page, /^Opus 5\.6, /);
    },
  },
  'analytics-price-discard': {
    scenario: 'analytics-runs-out',
    prepare: async page => {
      await openPrices(page);
      await tapButton(page, 'Add a model');
      await page.getByLabel('Model ID').fill('claude-opus-6');
      await tapButton(page, 'Close');
    },
  },
  'analytics-price-errors': {
    scenario: 'analytics-runs-out',
    prepare: async page => {
      await openPrices(page);
      await tapButton(page, 'Add a model');
      await page.getByLabel('Input', { exact: true }).fill('-4');
      await page.getByLabel('Output', { exact: true }).fill('ten');
      await tapButton(page, 'Save');
    },
  },
};
