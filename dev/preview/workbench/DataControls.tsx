import { useState, type ReactElement } from 'react';
import { browserFileSystem } from '../services/browserFileSystem';
import { chooseFile } from '../services/chooseFile';
import { installMenuFile } from './installMenuFile';
import type { RestartApp } from './useAppRestart';

async function deleteAppFiles(): Promise<void> {
  await browserFileSystem.deletePath(browserFileSystem.documentsDirectory);
  await browserFileSystem.deletePath(browserFileSystem.cacheDirectory);
}

export function DataControls({ restartApp }: { restartApp: RestartApp }): ReactElement {
  const [message, setMessage] = useState('');

  async function loadMenuFile(): Promise<void> {
    const file = await chooseFile('.json');
    if (!file) return;
    try {
      await restartApp(async () => installMenuFile(await file.text()));
      setMessage(`Loaded ${file.name}.`);
    } catch (error) {
      setMessage(`Could not load ${file.name}. ${(error as Error).message}`);
    }
  }

  function reinstallApp(): void {
    if (confirm('Delete every menu, screen and photo on the preview phone?')) void restartApp(deleteAppFiles);
  }

  return (
    <fieldset className="actions">
      <legend>App</legend>
      <button onClick={loadMenuFile}>Load a menu file</button>
      <button onClick={() => restartApp()}>Restart the app</button>
      <button onClick={reinstallApp}>Reinstall the app</button>
      <p role="status">{message}</p>
    </fieldset>
  );
}
