import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildComputedPlan,
  buildPlan,
  buildReport,
  LIMIT_MESSAGE,
  buildList,
} from '../../support/builders';
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getStoredPlan,
  performAccessibilityAction,
  pressButtons,
  pressTwice,
  queryButton,
  renderPlan,
} from '../../support/renderApp';

function getChart() {
  return screen.getByRole('adjustable', { name: 'Best points by budget' });
}

describe('a stale result', () => {
  test.each([
    ['a reorder', () => performAccessibilityAction(getButton(/^Caption,/), 'moveUp')],
    ['a delete', () => performAccessibilityAction(getButton(/^Short-clip edit,/), 'delete')],
    [
      'an edit',
      async () => {
        await pressButtons(/^Caption,/);
        await fillFields({ Name: 'Subtitle', 'Max count': '9' });
        await pressButtons('Save');
      },
    ],
  ])('keeps its names and counts after %s', async (_description, editPlan) => {
    await renderPlan(buildComputedPlan());
    await editPlan();

    await pressButtons(/^22 points at 120 min, Stale/);

    expect(screen.getAllByLabelText(/unselected/).map(({ props }) => props['aria-label'])).toEqual([
      '2× Short-clip edit, 2 of 2 · 0 unselected, 16 pts, 80 min',
      '1× Caption, 1 of 3 · 2 unselected, 6 pts, 40 min',
      '0× Thumbnail, 0 of 1 · 1 unselected, 0 pts, 0 min',
    ]);
  });

  test('offers Recompute in place of explanations and the chart', async () => {
    await renderPlan(buildComputedPlan());

    await pressButtons('5 minutes more', /^22 points at 120 min/);

    expect(getButton('Recompute')).toBeEnabled();
    expect([queryButton(/× Caption,/), screen.queryByRole('adjustable')]).toEqual([null, null]);
  });
});

describe('the sample at 90 minutes', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(buildPlan({ budgetMinutes: 90 }));
    await pressButtons('Compute');
  });

  test('announces the result', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Best batch: 16 points in 80 of 90 min',
    );
  });

  test('explains what a Caption would cost', async () => {
    await pressButtons(/× Caption,/);

    expect(screen.getByText(/Fitting one in would cost you 2 points/)).toBeOnTheScreen();
  });

  test('shows what a Caption would replace', async () => {
    await pressButtons(/× Caption,/);

    expect(screen.getByText('+1').parent).toHaveTextContent('Caption+1');
    expect(screen.getByText('−1').parent).toHaveTextContent('Short-clip edit−1');
  });

  test('leads from a job at its max to its editor', async () => {
    await pressButtons(/× Short-clip edit,/, 'Edit candidate');

    expect(getField('Name')).toHaveDisplayValue('Short-clip edit');
  });

  test('opens Compare at the next budget that gains points', async () => {
    await pressButtons('10 more minutes adds 4 points');

    expect(getField('Budget B')).toHaveDisplayValue('100');
  });

  test('lets a screen reader adjust the chart and hear its value', async () => {
    await performAccessibilityAction(getChart(), 'increment');
    await performAccessibilityAction(getChart(), 'increment');

    expect(getChart()).toHaveAccessibilityValue({ text: '100 min gives 20 points' });
  });

  test('opens Compare at the budget chosen on the chart, and leaves the plan alone', async () => {
    await performAccessibilityAction(getChart(), 'decrement');

    await pressButtons('85 min gives 16 points');

    expect(getField('Budget B')).toHaveDisplayValue('85');
    expect(getStoredPlan(services).budgetMinutes).toBe(90);
  });

  test('shares as text', async () => {
    await pressButtons('Share as text');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('• 2× Short-clip edit (80 min)'),
    );
  });

  test('saves a report under a changed title', async () => {
    await pressButtons('Save report');
    await fillFields({ Title: 'For Friday' });

    await pressTwice('Save');

    expect(services.storage.readRecords('report:')).toMatchObject([
      { title: 'For Friday', kind: 'batch' },
    ]);
  });

  test('opens the saved report from the toast', async () => {
    await pressButtons('Save report', 'Save', 'Open');

    expect(screen.getByText('Content desk · 90 min')).toBeOnTheScreen();
  });

  test('has the Reports list behind a report opened from the toast', async () => {
    await pressButtons('Save report', 'Save', 'Open', 'Back');

    expect(getHeading('Reports')).toBeOnTheScreen();
  });
});

describe('making Thumbnail a must-do at 120 minutes', () => {
  beforeEach(async () => {
    await renderPlan(buildPlan());
    await pressButtons('Compute', /× Thumbnail,/, 'Make it a must-do');
  });

  test('leaves the result stale', () => {
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  test('recomputes to two clips and one thumbnail for 20 points', async () => {
    await pressButtons('Recompute');

    expect(screen.getByLabelText('20 points')).toBeOnTheScreen();
    expect(getButton(/^2× Short-clip edit, 2 of 2/)).toBeOnTheScreen();
    expect(getButton(/^1× Thumbnail, 1 of 1.*Must do/)).toBeOnTheScreen();
  });
});

test('the sheet sets the must-do count to the chosen count plus one', async () => {
  const services = await renderPlan(buildPlan());

  await pressButtons('Compute', /× Caption,/, 'Make 2 of it a must-do');

  expect(getStoredPlan(services).candidates[1].minCount).toBe(2);
});

test('Save report is refused at the cap, before the title is asked for', async () => {
  const plan = buildComputedPlan();
  await renderPlan(plan, { reports: buildList(150, () => buildReport(plan)) });

  await pressButtons('Recompute', 'Save report');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(getHeading('Result')).toBeOnTheScreen();
});
