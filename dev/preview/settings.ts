import { STORE_BEHAVIORS } from '../FakePurchaseService';

/** The stand-ins' settings, read from the page's query string. The first option is the default. */
export const SETTING_OPTIONS = {
  camera: [
    'sample',
    'dimRoom',
    'emptyRoom',
    'file',
    'noLiveFrames',
    'busy',
    'missing',
  ],
  cameraSpeed: ['realTime', 'half'],
  permission: ['notDetermined', 'granted', 'denied'],
  freeSpace: ['plenty', 'low', 'full'],
  store: STORE_BEHAVIORS,
  notifications: ['allowed', 'denied'],
} as const;

export type SettingName = keyof typeof SETTING_OPTIONS;

export type Settings = {
  [Name in SettingName]: (typeof SETTING_OPTIONS)[Name][number];
};

export function getSetting<Name extends SettingName>(
  name: Name,
): Settings[Name] {
  const options: readonly string[] = SETTING_OPTIONS[name];
  const value = new URLSearchParams(location.search).get(name) ?? options[0];
  if (!options.includes(value)) {
    throw new Error(
      `Query parameter ${name} is "${value}"; expected one of ${options.join(', ')}.`,
    );
  }
  return value as Settings[Name];
}

/** Reloads the page with the query parameters in `changes` replaced. */
export function reloadWithParameters(changes: Record<string, string>): void {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(changes)) {
    url.searchParams.set(name, value);
  }
  location.assign(url);
}
