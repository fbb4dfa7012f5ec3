import type { Page } from '@playwright/test';
import { captureState } from '../support/captureState';
import { getVisibleText, openApp, test } from '../support/fixtures';

async function reloadWithEntries(page: Page, entries: Record<string, string>) {
  await page.evaluate(
    values => window.preview.services.storage.setMany(values),
    entries,
  );
  await page.reload();
}

/** Reloads with a storage whose key listing fails or never answers. */
async function reloadWithStorageFault(page: Page, fault: 'hang' | 'reject') {
  await page.addInitScript(faultName => {
    let preview: Window['preview'];
    Object.defineProperty(window, 'preview', {
      get: () => preview,
      set(value: Window['preview']) {
        preview = value;
        value.services.storage.getAllKeys = () =>
          faultName === 'hang'
            ? new Promise(() => {})
            : Promise.reject(new Error('I/O error'));
      },
    });
  }, fault);
  await page.reload();
}

test.beforeEach(({ page }) => openApp(page, { seed: 'twoRounds' }));

test('launch with unexpected data', async ({ page }) => {
  await reloadWithEntries(page, { 'round:round-1': '{"id":' });
  await getVisibleText(page, '1 saved item could not be read').waitFor();
  await captureState(page, 'launch-damaged-record');

  await reloadWithEntries(page, { schemaVersion: '2' });
  await getVisibleText(page, 'Update Throwprint').waitFor();
  await captureState(page, 'launch-newer-schema');
});

test('launch while loading', async ({ page }) => {
  await reloadWithStorageFault(page, 'hang');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'launch-loading');
});

test('launch after a failed read', async ({ page }) => {
  await reloadWithStorageFault(page, 'reject');
  await getVisibleText(page, 'Your data did not open').waitFor();
  await captureState(page, 'launch-failed');
});
