import { DRILL_CATALOG } from '../../src/coaching/drillCatalog';
import { captureState } from '../support/captureState';
import { openApp, openScreen, test } from '../support/fixtures';

test('every drill', async ({ page }) => {
  await openApp(page, { seed: 'noRounds' });
  for (const drillId of Object.keys(DRILL_CATALOG)) {
    await openScreen(page, 'Drill', { drillId });
    await captureState(page, `drill-${drillId}`);
  }
});
