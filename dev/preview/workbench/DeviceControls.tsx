import type { ReactElement } from 'react';
import { device } from '../device';
import type { DeviceState } from '../deviceState';
import { Select, Toggle } from './controls';
import { describeDeviceLocale, DEVICE_LOCALES } from './deviceLocales';

const CONNECTION_LABELS = { wifi: 'Wi-Fi', cellular: 'Mobile data', none: 'None' };

const SWITCH_LABELS = {
  isLocalNetworkAllowed: 'Local network access',
  isPhotoAccessAllowed: 'Photo access',
  isStorageFull: 'Storage full',
} as const;

/** The settings that reach the running app through its services. */
export function DeviceControls({ state }: { state: DeviceState }): ReactElement {
  // A loaded menu file can set a locale that is not in the list.
  const localesByLabel = new Map(
    [...DEVICE_LOCALES, state.deviceLocale].map(locale => [describeDeviceLocale(locale), locale]),
  );

  return (
    <fieldset>
      <legend>Phone</legend>
      <Select
        label="Network"
        value={state.connectionType}
        options={CONNECTION_LABELS}
        onChange={connectionType => device.updateState({ connectionType })}
      />
      {(Object.keys(SWITCH_LABELS) as (keyof typeof SWITCH_LABELS)[]).map(key => (
        <Toggle
          key={key}
          label={SWITCH_LABELS[key]}
          value={state[key]}
          onChange={value => device.updateState({ [key]: value })}
        />
      ))}
      <Select
        label="Locale"
        value={describeDeviceLocale(state.deviceLocale)}
        options={Object.fromEntries([...localesByLabel.keys()].map(label => [label, label]))}
        onChange={label => device.updateState({ deviceLocale: localesByLabel.get(label) })}
      />
    </fieldset>
  );
}
