import {IANAZone} from 'luxon';
import {DAY_MS} from '../../../plainDates.ts';
import {formatUtcInstant, wrapComponent} from './format.ts';

const MINUTE_MS = 60_000;
const SCAN_STEP_MS = 14 * DAY_MS;

/** Bisects an interval in which the offset changes once, down to the minute. */
function findTransitionMs(zone: IANAZone, fromMs: number, toMs: number): number {
  if (toMs - fromMs <= MINUTE_MS) {
    return toMs;
  }
  const middleMs = fromMs + Math.floor((toMs - fromMs) / MINUTE_MS / 2) * MINUTE_MS;
  return zone.offset(middleMs) === zone.offset(fromMs)
    ? findTransitionMs(zone, middleMs, toMs)
    : findTransitionMs(zone, fromMs, middleMs);
}

/** The instants at which the zone's UTC offset changes, from `firstDate` until at least `lastDate`. */
export function listTransitions(timeZone: string, firstDate: string, lastDate: string): Date[] {
  const zone = IANAZone.create(timeZone);
  const transitions: Date[] = [];
  for (let fromMs = Date.parse(firstDate); fromMs <= Date.parse(lastDate); fromMs += SCAN_STEP_MS) {
    if (zone.offset(fromMs) !== zone.offset(fromMs + SCAN_STEP_MS)) {
      transitions.push(new Date(findTransitionMs(zone, fromMs, fromMs + SCAN_STEP_MS)));
    }
  }
  return transitions;
}

function buildObservance(zone: IANAZone, onset: Date): string[] {
  const onsetMs = onset.getTime();
  const previousOffset = zone.offset(onsetMs - 1);
  const localOnset = formatUtcInstant(new Date(onsetMs + previousOffset * MINUTE_MS)).replace('Z', '');
  return wrapComponent(zone.offset(onsetMs) > previousOffset ? 'DAYLIGHT' : 'STANDARD', [
    `DTSTART:${localOnset}`,
    `TZOFFSETFROM:${zone.formatOffset(onsetMs - 1, 'techie')}`,
    `TZOFFSETTO:${zone.formatOffset(onsetMs, 'techie')}`,
  ]);
}

/** A VTIMEZONE with the offset on `firstDate` and each of `transitions`. */
export function buildTimeZoneComponent(timeZone: string, firstDate: string, transitions: Date[]): string[] {
  const zone = IANAZone.create(timeZone);
  const observances = [new Date(firstDate), ...transitions].flatMap(onset => buildObservance(zone, onset));
  return wrapComponent('VTIMEZONE', [`TZID:${timeZone}`, ...observances]);
}
