import { screen } from '@testing-library/react-native';

import * as scoreRow from '../../../src/services/solver/scoreRow';
import { buildComputedPlan, buildPlan, createSampleWithMustDo } from '../../support/builders';
import {
  fillFields,
  getButton,
  getField,
  getStoredPlan,
  performAccessibilityAction,
  pressButtons,
  pressRole,
  renderPlan,
} from '../../support/renderApp';

function expectApplyAndSaveDisabled() {
  expect(getButton('Apply budget B to plan')).toBeDisabled();
  expect(getButton('Save comparison report')).toBeDisabled();
}

describe('comparing the sample', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(buildComputedPlan());
    await pressButtons('Compare');
  });

  test('shows budget B’s full selection', async () => {
    await pressRole('radio', 'Batch B');

    expect(
      screen.getByLabelText('1× Thumbnail, 1 of 1 · 0 unselected, 4 pts, 20 min'),
    ).toBeOnTheScreen();
  });

  test('shows budget A’s full selection', async () => {
    await pressRole('radio', 'Batch A');

    expect(
      screen.getByLabelText('0× Thumbnail, 0 of 1 · 1 unselected, 0 pts, 0 min'),
    ).toBeOnTheScreen();
  });

  test('does not solve again when B changes', async () => {
    const buildScoreRow = jest.spyOn(scoreRow, 'buildScoreRow');

    await fillFields({ 'Budget B': '60' });

    expect(screen.getByLabelText('Points, A 22, B 12, change −10')).toBeOnTheScreen();
    expect(buildScoreRow).not.toHaveBeenCalled();
  });

  test('sets B from the chart', async () => {
    await performAccessibilityAction(screen.getByRole('adjustable'), 'increment');

    expect(getField('Budget B')).toHaveDisplayValue('155');
  });

  test.each([
    ['equals A', '2h'],
    ['is invalid', '1:75'],
  ])('disables Apply and Save while B %s', async (_description, text) => {
    await fillFields({ 'Budget B': text });

    expectApplyAndSaveDisabled();
  });

  test('can still be saved after its own Apply', async () => {
    await pressButtons('Apply budget B to plan', 'Change budget', 'Save comparison report', 'Save');

    expect(services.storage.readRecords('report:')).toMatchObject([
      {
        title: 'Content desk · 120 vs 150 min',
        resultA: { totalPoints: 22 },
        resultB: { totalPoints: 26 },
      },
    ]);
  });

  test('leads from its Apply to the new result', async () => {
    await pressButtons('Apply budget B to plan', 'Change budget', 'Compute the plan at 150 min');

    expect(screen.getByLabelText('Budget 150 min')).toBeOnTheScreen();
  });

  test('changes nothing when Apply fails to write', async () => {
    services.storage.shouldFailWrites = true;

    await pressButtons('Apply budget B to plan', 'Change budget');

    expect(getButton('Apply budget B to plan')).toBeEnabled();
    expect(getStoredPlan(services).budgetMinutes).toBe(120);
  });
});

describe('after an edit to the plan, the comparison', () => {
  beforeEach(async () => {
    await renderPlan(buildComputedPlan());
    await pressButtons('Compare', 'Back');
    await performAccessibilityAction(getButton(/^Short-clip edit,/), 'delete');
    await pressButtons('Comparison 120 vs 150 min, Stale');
  });

  test('keeps its numbers', () => {
    expect(screen.getByLabelText('Points, A 22, B 26, change +4')).toBeOnTheScreen();
  });

  test('disables Apply and Save', () => {
    expectApplyAndSaveDisabled();
  });

  test('takes a new snapshot on "Compare again"', async () => {
    await pressButtons('Compare again');

    expect(screen.getByLabelText('Points, A 18, B 22, change +4')).toBeOnTheScreen();
  });
});

describe('with must-dos over budget B', () => {
  beforeEach(async () => {
    await renderPlan(buildPlan({ candidates: createSampleWithMustDo('Caption', 2) }));
    await pressButtons('Compare');
    await fillFields({ 'Budget B': '60' });
  });

  test('the column says by how much', () => {
    expect(screen.getByText('Must-dos are 20 minutes over the budget')).toBeOnTheScreen();
  });

  test('Apply and Save are disabled', () => {
    expectApplyAndSaveDisabled();
  });

  test('the column offers the smallest budget that holds them', async () => {
    await pressButtons('Use 80 min');

    expect(getField('Budget B')).toHaveDisplayValue('80');
  });
});

describe('with must-dos over budget A, using the offered budget', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(
      buildPlan({ budgetMinutes: 70, candidates: createSampleWithMustDo('Caption', 2) }),
    );
    await pressButtons('Compare', 'Use 80 min');
  });

  test('compares it with B', () => {
    expect(screen.getByLabelText('Points, A 12, B 16, change +4')).toBeOnTheScreen();
  });

  test('leaves the plan’s budget alone', () => {
    expect(getStoredPlan(services).budgetMinutes).toBe(70);
  });

  test('lets B be applied', async () => {
    await pressButtons('Apply budget B to plan', 'Change budget');

    expect(getStoredPlan(services).budgetMinutes).toBe(100);
  });
});
