import { expect } from '@playwright/test';

import {
  dragElement,
  getButton,
  getField,
  pressButtons,
  startDrag,
} from '../../dev/automation/appPage';
import { buildComputedPlan, buildPlan, createJobs } from '../support/builders';
import { test } from './fixtures';

const PLAN_CARD = /^Content desk,/;

function expectCandidateName(page, index, name) {
  return expect(page.getByRole('button', { name: /^Reorder / }).nth(index)).toHaveAccessibleName(
    `Reorder ${name}`,
  );
}

test('a dragged row keeps its position after a reload', async ({ page, openApp }) => {
  await openApp({ plans: [buildComputedPlan()] });
  await pressButtons(page, PLAN_CARD);

  await dragElement(getButton(page, 'Reorder Caption'), 0, -70);
  await expect(getButton(page, /Stale$/)).toBeVisible();
  await page.reload();
  await pressButtons(page, PLAN_CARD);

  await expectCandidateName(page, 0, 'Caption');
});

test('holding a row at the edge scrolls it to the end of 64 rows', async ({ page, openApp }) => {
  await openApp({ plans: [buildPlan({ candidates: createJobs(64) })] });
  await pressButtons(page, PLAN_CARD);
  await expect(getButton(page, 'Reorder Job 64')).toBeAttached();

  await startDrag(getButton(page, 'Reorder Job 1'), 0, 330);
  await expect(getButton(page, 'Reorder Job 64')).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await page.waitForTimeout(1000);
  await page.mouse.up();

  await expectCandidateName(page, 63, 'Job 1');
});

test('a tap on the handle does not leave a drag running', async ({ page, openApp }) => {
  await openApp({ plans: [buildComputedPlan()] });
  await pressButtons(page, PLAN_CARD, 'Reorder Caption', 'Cancel');

  await dragElement(getButton(page, /^Thumbnail,/), 0, -140);
  await page.waitForTimeout(600);
  await page.reload();

  await expect(getButton(page, PLAN_CARD)).toHaveAccessibleName(/Fresh$/);
});

test('a swiped and deleted plan stays deleted after a reload', async ({ page, openApp }) => {
  await openApp({ plans: [buildPlan()] });

  await dragElement(getButton(page, PLAN_CARD), -140, 0);
  await pressButtons(page, 'Delete Content desk', 'Delete plan');
  await expect(page.getByText('Plan deleted')).toBeVisible();
  await page.reload();

  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('dragging the chart chooses budget B', async ({ page, openApp }) => {
  await openApp({ plans: [buildPlan({ budgetMinutes: 90 })] });
  await pressButtons(page, PLAN_CARD, 'Compute');

  await dragElement(page.getByRole('slider'), 190, 0);
  await pressButtons(page, '240 min gives 38 points');

  await expect(getField(page, 'Budget B')).toHaveValue('240');
});

test('dragging a sheet down closes it', async ({ page, openApp }) => {
  await openApp({ plans: [buildPlan()] });
  await pressButtons(page, 'More ways to add a plan');
  await getButton(page, 'Cancel').hover();
  const { y } = await page.getByRole('dialog').boundingBox();

  await page.mouse.move(195, y + 12);
  await page.mouse.down();
  await page.mouse.move(195, y + 140, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('twenty jobs go in from the keyboard without leaving the name field', async ({
  page,
  openApp,
}) => {
  await openApp({ plans: [buildPlan({ candidates: [] })] });
  await pressButtons(page, PLAN_CARD, 'New candidate');

  for (const { name } of createJobs(20)) {
    await expect(getField(page, 'Name')).toBeFocused();
    await expect(getField(page, 'Name')).toBeEmpty();
    await page.keyboard.type(name);
    await pressButtons(page, 'Save and add another');
  }
  await expect(getField(page, 'Name')).toBeEmpty();
  await pressButtons(page, 'Back');

  await expect(page.getByText('Candidates · 20 of 64')).toBeVisible();
});
