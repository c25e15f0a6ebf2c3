import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { device } from '../device';
import { DEVICE_MODELS, LARGE_FONT_SCALE, type DeviceModelId } from '../deviceModels';
import { DEFAULT_DEVICE_STATE } from '../deviceState';
import { Select, Toggle } from './controls';
import { DataControls } from './DataControls';
import { DeviceControls } from './DeviceControls';
import { PhoneFrame } from './PhoneFrame';
import { TvCard } from './TvCard';
import { useAppRestart } from './useAppRestart';
import { useTvStatuses } from './useTvStatuses';
import { useWindowSize } from './useWindowSize';

/** A narrower window shows the app alone. */
const MIN_WORKBENCH_WIDTH = 760;
const THEME_LABELS = { 'light dark': 'System', light: 'Light', dark: 'Dark' };
const MODEL_LABELS = { small: '320 × 568', phone: '390 × 844', tablet: '820 × 1180' };

export function Workbench(): ReactElement {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const [tvStatuses, sendTvCommand] = useTvStatuses();
  const { isAppRunning, restartApp } = useAppRestart();
  const [colorScheme, setColorScheme] = useState<keyof typeof THEME_LABELS>('light dark');
  const [modelId, setModelId] = useState<DeviceModelId>('phone');
  const [hasKeyboard, setHasKeyboard] = useState(false);
  const isAppAlone = useWindowSize().width < MIN_WORKBENCH_WIDTH;
  const model = DEVICE_MODELS[modelId];

  useEffect(() => {
    const { safeAreaInsets, keyboardHeight } = isAppAlone ? DEFAULT_DEVICE_STATE : model;
    device.updateState({ safeAreaInsets, keyboardHeight: hasKeyboard ? keyboardHeight : 0 });
  }, [model, hasKeyboard, isAppAlone]);

  function setLargeText(isLarge: boolean): void {
    device.updateState({ fontScale: isLarge ? LARGE_FONT_SCALE : 1 });
    void restartApp();
  }

  return (
    <main className={isAppAlone ? 'app-alone' : 'workbench'}>
      <PhoneFrame model={model}>
        {isAppRunning && (
          <iframe title="Phone" src="./phone.html" allow="clipboard-read" style={{ colorScheme }} />
        )}
      </PhoneFrame>
      {!isAppAlone && (
        <div className="venue">
          <h1>
            Menu Board <small>The phone app beside two stand-in TVs</small>
          </h1>
          <div className="tvs">
            {tvStatuses.map((status, index) => (
              <TvCard
                key={status.id}
                label={index === 0 ? 'Left TV' : 'Right TV'}
                status={status}
                timezone={state.deviceLocale.timezone}
                onCommand={sendTvCommand}
              />
            ))}
          </div>
          <div className="panel">
            <DeviceControls state={state} />
            <fieldset>
              <legend>Display</legend>
              <Select label="Theme" value={colorScheme} options={THEME_LABELS} onChange={setColorScheme} />
              <Select label="Size" value={modelId} options={MODEL_LABELS} onChange={setModelId} />
              <Toggle label="Large text" value={state.fontScale > 1} onChange={setLargeText} />
              <Toggle label="On-screen keyboard" value={hasKeyboard} onChange={setHasKeyboard} />
            </fieldset>
            <DataControls restartApp={restartApp} />
          </div>
        </div>
      )}
    </main>
  );
}
