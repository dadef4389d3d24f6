import { screen } from '@testing-library/react-native';

import { buildCatalogJob, buildComputedPlan, buildPlan, createJob } from '../support/builders';
import {
  fillFields,
  getButton,
  getField,
  getStoredPlan,
  openCard,
  openTab,
  pressButtons,
  pressRole,
  renderPlan,
} from '../support/renderApp';

describe('check 6: comparing the sample at 120 with 90 minutes', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(buildComputedPlan());
    await pressButtons('Compare');
    await fillFields({ 'Budget B': '90' });
  });

  test('shows 6 fewer points', () => {
    expect(screen.getByLabelText('Points, A 22, B 16, change −6')).toBeOnTheScreen();
  });

  test('shows one fewer caption', () => {
    expect(screen.getByLabelText('Caption, A 1 of 3, B 0 of 3, change −1')).toBeOnTheScreen();
  });

  test('keeps the plan budget until Apply is confirmed', async () => {
    await pressButtons('Apply budget B to plan', 'Cancel');

    expect(getStoredPlan(services).budgetMinutes).toBe(120);
  });

  test('a confirmed Apply sets the budget and leaves the result stale', async () => {
    await pressButtons('Apply budget B to plan', 'Change budget', 'Back');

    expect(getField('Budget')).toHaveDisplayValue('90');
    expect(getButton('22 points at 120 min, Stale')).toBeOnTheScreen();
  });
});

describe('check 7: after a copied Catalog job is edited', () => {
  beforeEach(async () => {
    const catalogJobs = [buildCatalogJob(createJob({ name: 'Invoice', points: 7 }))];
    await renderPlan(buildPlan({ candidates: [] }), { catalogJobs });
    await pressButtons('Add from Catalog');
    await pressRole('checkbox', /^Invoice/);
    await pressButtons('Add 1 job', 'Compute', 'Save report', 'Save', 'Back');
    await openTab('Catalog');
    await pressButtons(/^Invoice/);
    await fillFields({ 'Points for one': '99' });
    await pressButtons('Save');
  });

  test('the Catalog shows the new points', () => {
    expect(getButton('Invoice, 10 min · 99 points · max 1')).toBeOnTheScreen();
  });

  test('the candidate is unchanged', async () => {
    await openTab('Plans');

    expect(getButton('Invoice, 10 min · 7 points · max 1')).toBeOnTheScreen();
  });

  test('the report is unchanged', async () => {
    await openTab('Reports');
    await openCard('Content desk · 120 min');

    expect(
      screen.getByLabelText('1× Invoice, 1 of 1 · 0 unselected, 7 pts, 10 min'),
    ).toBeOnTheScreen();
  });
});
