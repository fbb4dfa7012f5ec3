import { test as base, expect, type Page } from '@playwright/test';
import type { SeedParameters } from '../../dev/preview/seeds';
import type { Settings } from '../../dev/preview/settings';
import type { RootStackParamList } from '../../src/navigation/routes';

/** Fails every test on an uncaught page error, and on a request that leaves the preview's origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(String(error.stack)));
    await page.context().route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Opens the preview with seeded data and the camera permission granted, unless overridden. */
export async function openApp(
  page: Page,
  parameters: SeedParameters & Partial<Settings>,
) {
  const query = Object.entries({ permission: 'granted', ...parameters }).map(
    ([name, value]) => [name, String(value)],
  );
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.waitForFunction(
    () => window.preview?.navigationRef.isReady(),
    null,
    { timeout: 90_000 },
  );
}

export async function openScreen<Name extends keyof RootStackParamList>(
  page: Page,
  name: Name,
  params?: RootStackParamList[Name],
) {
  await page.evaluate(
    route => window.preview.navigationRef.navigate(route.name, route.params),
    {
      name,
      params,
    },
  );
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Screens behind the current one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
