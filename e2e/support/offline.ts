import { expect, type Page } from '@playwright/test';

export function getOfflineBanner(page: Page) {
  return page
    .getByText('Offline – changes will sync')
    .filter({ visible: true })
    .last();
}

export async function enterAirplaneMode(page: Page) {
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
}

export async function leaveAirplaneMode(page: Page) {
  await page.context().setOffline(false);
  await expect(getOfflineBanner(page)).toBeHidden();
}

/**
 * The app's own files still load, as those of an installed app do; every request to the API and the
 * socket fails. Takes effect at the next page load. Returns the function that ends the outage.
 */
export async function blockServer(page: Page) {
  let isBlocked = true;
  await page.context().route(
    url => !url.pathname.startsWith('/app'),
    route => (isBlocked ? route.abort('connectionrefused') : route.continue()),
  );
  await page
    .context()
    .routeWebSocket(/socket\.io/, socket =>
      isBlocked ? socket.close() : socket.connectToServer(),
    );
  return () => {
    isBlocked = false;
  };
}
