import { createSystemNotifier } from '../notifications/createSystemNotifier';
import NativeNotifier from './specs/NativeNotifier';

export const systemNotifier = createSystemNotifier(NativeNotifier);
