import type { Billing } from '../services/Billing';

export const systemBilling: Billing = {};
