import type { ChangeEvent, ReactElement } from 'react';
import type { FakePurchaseService } from '../FakePurchaseService';
import { SEEDS } from './seeds';
import { uploadCameraFile } from './services/deviceClient';
import {
  getSetting,
  reloadWithParameters,
  SETTING_OPTIONS,
  type SettingName,
} from './settings';

const SETTING_LABELS: Record<SettingName, string> = {
  camera: 'Camera',
  cameraSpeed: 'Camera speed',
  permission: 'Camera permission',
  freeSpace: 'Free space',
  store: 'App store',
  notifications: 'Notifications',
};

async function selectCameraFile(
  event: ChangeEvent<HTMLInputElement>,
): Promise<void> {
  const input = event.target;
  const file = input.files?.[0];
  if (!file) {
    return;
  }
  try {
    await uploadCameraFile(file);
    reloadWithParameters({ camera: 'file' });
  } catch (error) {
    input.setCustomValidity(String(error));
    input.reportValidity();
  }
}

function Options({ values }: { values: readonly string[] }): ReactElement[] {
  return values.map(value => <option key={value}>{value}</option>);
}

/** Controls the stand-ins. It is outside the app, and only shows in a wide window. */
export function DevPanel({
  purchases,
}: {
  purchases: FakePurchaseService;
}): ReactElement {
  return (
    <>
      <h1>Dev panel</h1>
      {(Object.keys(SETTING_OPTIONS) as SettingName[]).map(name => (
        <label key={name}>
          {SETTING_LABELS[name]}
          <select
            defaultValue={getSetting(name)}
            onChange={event =>
              reloadWithParameters({ [name]: event.target.value })
            }
          >
            <Options values={SETTING_OPTIONS[name]} />
          </select>
        </label>
      ))}
      <label>
        Video file for the camera
        <input type="file" accept="video/*" onChange={selectCameraFile} />
      </label>
      <label>
        Replace all data with
        <select
          value=""
          onChange={event => reloadWithParameters({ seed: event.target.value })}
        >
          <Options values={['', ...Object.keys(SEEDS)]} />
        </select>
      </label>
      <button
        onClick={() =>
          reloadWithParameters({ seed: 'oneWeek', autoTrimsUsed: '5' })
        }
      >
        Replace all data, with no auto-trims left
      </button>
      <button onClick={() => purchases.setPlan('yearly')}>Grant PRO</button>
      <button onClick={() => purchases.expirePlan()}>Expire the plan</button>
      <button onClick={() => purchases.completePurchase()}>
        Complete a pending purchase
      </button>
    </>
  );
}
