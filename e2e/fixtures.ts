import {test as baseTest, expect} from '@playwright/test';
import {startNetwork} from '../test/network';
import {PREVIEW_PORT} from '../test/ports';

export {expect};

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: typeof name === 'string'}).click();
}

export function pressTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

/** Presses the button that opens the system picker, and picks a file with `content`. */
export async function pickFile(page, buttonName, {name, content}) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
}

export async function submitPassword(page, {email, password}) {
  await fillField(page, 'Organisation domain', email);
  await pressButton(page, 'Continue');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export const test = baseTest.extend({
  /** Opens the app on a new device with its own storage and network, and signs `user` in if given. `page.reload()` restarts it. */
  async openDevice({browser}, provideFixture) {
    const devices = [];
    await provideFixture(async (user, contextOptions) => {
      const network = await startNetwork(PREVIEW_PORT);
      const context = await browser.newContext(contextOptions);
      const page = await context.newPage();
      devices.push({network, context});
      await page.goto(`${network.url}/preview/`);
      if (user) {
        await submitPassword(page, user);
        await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
      }
      async function setAirplaneMode(isEnabled) {
        network.setAvailable(!isEnabled);
        await page.evaluate(eventName => window.dispatchEvent(new Event(eventName)), isEnabled ? 'offline' : 'online');
      }
      return {page, network, setAirplaneMode};
    });
    for (const {network, context} of devices) {
      await context.close();
      network.stop();
    }
  },
});
