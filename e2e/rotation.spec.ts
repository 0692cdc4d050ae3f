import {createTestTeam} from '../test/backend';
import {expect, pressTab, test} from './fixtures';

test('an open sheet stays on screen when a tablet turns to landscape', async ({openDevice}) => {
  const {page} = await openDevice((await createTestTeam()).member, {viewport: {width: 820, height: 1180}});
  const settingsTile = page.getByRole('button', {name: 'Settings', exact: true});
  await pressTab(page, 'More');
  await expect(settingsTile).toBeInViewport({ratio: 1});

  await page.setViewportSize({width: 1180, height: 820});

  await expect(settingsTile).toBeInViewport({ratio: 1});
});
