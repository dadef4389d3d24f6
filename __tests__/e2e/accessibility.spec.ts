import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getButton } from '../../dev/automation/appPage';
import { openScene } from '../../dev/automation/scene';
import { SCENES } from '../../dev/automation/scenes';
import { test } from './fixtures';

async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(200);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme} ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

for (const scene of SCENES) {
  test(`axe finds no violation in ${scene.name}, in either theme`, async ({ page, appUrl }) => {
    await openScene(page, appUrl, scene);

    expect([
      ...(await findViolations(page, 'light')),
      ...(await findViolations(page, 'dark')),
    ]).toEqual([]);
  });
}

test('under Reduce Motion a new screen is in place on its first frame', async ({
  page,
  openApp,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp();

  const firstOffset = await getButton(page, 'New plan').evaluate(
    (button) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const field = document.querySelector('input');
          if (field) resolve(field.closest('main').getBoundingClientRect().x);
        }).observe(document.body, { childList: true, subtree: true });
        button.click();
      }),
  );

  expect(firstOffset).toBe(0);
});
