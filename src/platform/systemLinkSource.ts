import type { LinkSource } from '../services/LinkSource';

export const systemLinkSource: LinkSource = {};
