import type { components } from '../api/schema';
import { getDateAtOffset, parseInstant } from './calendarDate';

/** Returns the firm's date at `serverTimeMs`, also past a daylight saving change while offline. */
export function getFirmDate(firm: components['schemas']['FirmRead'], serverTimeMs: number): string {
  const change = firm.nextOffsetChange;
  const hasChanged = change !== null && serverTimeMs >= parseInstant(change.at);
  return getDateAtOffset(serverTimeMs, (hasChanged ? change : firm).utcOffsetMinutes);
}
