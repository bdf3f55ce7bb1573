import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/domain/time/durations';
import type { Scenario } from './applyScenario';
import { buildLargeQueue, buildQueueItems } from './queueRowBuilders';
import { buildUsageWindow } from './rowBuilders';

const PROJECT_A = { project: 'A', repoPath: '~/a', branch: 'main' };
const STOREFRONT = {
  project: 'Storefront',
  repoPath: '~/code/storefront',
  branch: 'fix/checkout',
};
const DOCS_SITE = {
  project: 'Docs site',
  repoPath: '~/code/docs',
  branch: 'main',
};

const MIXED_ITEMS = buildQueueItems([
  { ...PROJECT_A, text: 'Fix login' },
  { text: 'Read docs' },
  { ...PROJECT_A, text: 'Add tests' },
]);

export const QUEUE_SCENARIOS: Record<string, Scenario> = {
  'queue-mixed': () => ({ queueItems: MIXED_ITEMS }),
  'queue-before-reset': now => ({
    queueItems: MIXED_ITEMS,
    usageWindows: [buildUsageWindow({ end: now + 10 * SECOND_MS })],
  }),
  'queue-projects': now => {
    const recentlySent = { status: 'sent', sentAt: now - 3 * HOUR_MS } as const;
    return {
      usageWindows: [buildUsageWindow({ end: now + 123 * MINUTE_MS })],
      queueItems: buildQueueItems([
        {
          ...STOREFRONT,
          text: 'Retry the payment call when the gateway times out',
        },
        { ...STOREFRONT, text: 'Add tests for the coupon rounding' },
        { ...STOREFRONT, text: 'Split the cart reducer' },
        { ...DOCS_SITE, text: 'Rewrite the install page for version 3' },
        { text: 'Compare two ways to cache the search index' },
        {
          ...STOREFRONT,
          ...recentlySent,
          text: 'Find why the cart badge lags',
        },
        {
          ...DOCS_SITE,
          ...recentlySent,
          text: 'Fix the broken links in the guide',
        },
        {
          text: 'Draft the release notes',
          status: 'sent',
          sentAt: now - 2 * DAY_MS,
        },
      ]),
    };
  },
  'queue-long-text': () => {
    const monorepo = {
      project: 'Customer onboarding and identity verification platform',
      repoPath: '~/code/clients/platform/services/identity-verification',
      branch: 'feature/retry-document-upload-after-timeout',
    };
    return {
      queueItems: buildQueueItems([
        {
          ...monorepo,
          text: 'Trace the upload from the form to the bucket. '
            .repeat(42)
            .trim(),
        },
        { ...monorepo, text: 'Ship it 🦇🚀\nthen render {{name}} and $t(key)' },
        { text: 'أصلح صفحة تسجيل الدخول' },
        { text: `https://example.com/${'segment'.repeat(12)}` },
      ]),
    };
  },
  'queue-2000': () => ({ queueItems: buildLargeQueue(2000) }),
};
