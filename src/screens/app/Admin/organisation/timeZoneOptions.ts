import type {TimeZoneOption} from '../../../../api/generated';
import type {PickerOption} from '../../../../components/sheets/OptionPickerSheet';

/** `America/New_York` becomes "New York, America". */
export function formatTimeZone(name: string): string {
  return name.replace(/_/g, ' ').split('/').reverse().join(', ');
}

function formatOffset(offsetMinutes: number): string {
  const minuteCount = Math.abs(offsetMinutes);
  const parts = [Math.floor(minuteCount / 60), minuteCount % 60].map(part => String(part).padStart(2, '0'));
  return `GMT${offsetMinutes < 0 ? '-' : '+'}${parts.join(':')}`;
}

/** The zones in `pinnedNames` come first, and the others follow by city. */
export function createTimeZoneOptions(timeZones: TimeZoneOption[], pinnedNames: string[]): PickerOption<string>[] {
  const collator = new Intl.Collator('en');
  const options = timeZones
    .map(({name, offsetMinutes}) => ({value: name, label: formatTimeZone(name), caption: formatOffset(offsetMinutes)}))
    .sort((first, second) => collator.compare(first.label, second.label));
  return [
    ...options.filter(option => pinnedNames.includes(option.value)),
    ...options.filter(option => !pinnedNames.includes(option.value)),
  ];
}
