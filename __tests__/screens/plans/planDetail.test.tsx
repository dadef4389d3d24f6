import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildComputedPlan,
  buildPlan,
  createJob,
  createSampleWithMustDo,
} from '../../support/builders';
import { dragCandidate } from '../../support/dragCandidate';
import {
  fillFields,
  getButton,
  getCandidateNames,
  getField,
  getHeading,
  getStoredPlan,
  performAccessibilityAction,
  pressButtons,
  pressRole,
  pressTwice,
  queryButton,
  renderPlan,
  flushPendingWork,
} from '../../support/renderApp';

const SAMPLE_ORDER = ['Short-clip edit', 'Caption', 'Thumbnail'];
const CAPTION_FIRST_ORDER = ['Caption', 'Short-clip edit', 'Thumbnail'];

describe('the budget', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(buildComputedPlan());
  });

  test('is stored when the field loses focus', async () => {
    await fillFields({ Budget: '1h30' });
    await fireEvent(getField('Budget'), 'blur');
    await flushPendingWork();

    expect(getStoredPlan(services).budgetMinutes).toBe(90);
  });

  test('is stored when the user goes back while typing', async () => {
    await fillFields({ Budget: '45' });
    await pressButtons('Back');

    expect(getStoredPlan(services).budgetMinutes).toBe(45);
  });

  test('takes an "h" from the key beside it', async () => {
    await fireEvent(getField('Budget'), 'focus');
    await fillFields({ Budget: '3' });
    await pressButtons('Type h for hours');

    expect(screen.getByText('= 180 min')).toBeOnTheScreen();
  });

  test('disables Recompute while it is invalid, and says why', async () => {
    await fillFields({ Budget: '1441' });

    expect(getButton('Recompute')).toBeDisabled();
    expect(screen.getByText('Use a whole number of minutes from 0 to 1,440.')).toBeOnTheScreen();
  });

  test('keeps its typed text when the write fails', async () => {
    services.storage.shouldFailWrites = true;
    await fillFields({ Budget: '90' });

    await pressButtons('Recompute');

    expect(getField('Budget')).toHaveDisplayValue('90');
    expect(getStoredPlan(services).budgetMinutes).toBe(120);
  });

  test('counts both of two quick steps', async () => {
    await pressTwice('5 minutes more');

    expect(getField('Budget')).toHaveDisplayValue('130');
  });

  test('takes a preset', async () => {
    await pressRole('radio', '4 h');

    expect(getStoredPlan(services).budgetMinutes).toBe(240);
  });

  test('is in an export while it is still being typed', async () => {
    await fillFields({ Budget: '75' });

    await pressButtons('Plan actions', 'Export plan JSON');

    expect(screen.getByText('"budgetMinutes": 75,')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(buildComputedPlan());
  });

  test('keeps a dropped row in its new position while the write is pending', async () => {
    services.storage.pauseWrites();

    await dragCandidate('Caption', -1);

    expect(getCandidateNames()).toEqual(CAPTION_FIRST_ORDER);
  });

  test('puts the row back when the write fails', async () => {
    services.storage.shouldFailWrites = true;

    await dragCandidate('Caption', -1);

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(getCandidateNames()).toEqual(SAMPLE_ORDER);
  });

  test('plays haptics at the start and at the drop', async () => {
    await dragCandidate('Caption', 1);

    expect(services.haptics.play.mock.calls.flat()).toEqual(['dragStart', 'drop']);
  });

  test('works through a screen reader action', async () => {
    await performAccessibilityAction(getButton(/^Caption,/), 'moveUp');

    expect(getCandidateNames()).toEqual(CAPTION_FIRST_ORDER);
  });

  test('works through a tap on the handle', async () => {
    await fireEvent.press(getButton('Reorder Short-clip edit'));
    await flushPendingWork();
    await pressButtons('Move to bottom');

    expect(getCandidateNames()).toEqual(['Caption', 'Thumbnail', 'Short-clip edit']);
  });
});

describe('the plan menu', () => {
  test('renames the plan', async () => {
    await renderPlan(buildComputedPlan());
    await pressButtons('Plan actions', 'Rename');
    await fillFields({ Name: 'Studio' });

    await pressButtons('Save');

    expect(getHeading('Studio')).toBeOnTheScreen();
  });

  test('duplicates the plan and opens the copy', async () => {
    await renderPlan(buildComputedPlan());

    await pressButtons('Plan actions', 'Duplicate');

    expect(getHeading('Content desk copy')).toBeOnTheScreen();
    expect(getCandidateNames()).toEqual(SAMPLE_ORDER);
  });

  test('makes a plan from what is left', async () => {
    await renderPlan(buildComputedPlan());

    await pressButtons('Plan actions', 'Plan what’s left');

    expect(getCandidateNames()).toEqual(['Caption', 'Thumbnail']);
  });

  test('does not offer what is left without a fresh result', async () => {
    await renderPlan(buildPlan());

    await pressButtons('Plan actions');

    expect(queryButton('Plan what’s left')).toBeNull();
  });

  test('returns to the list after deleting the plan', async () => {
    await renderPlan(buildPlan());

    await pressButtons('Plan actions', 'Delete plan', 'Delete plan');

    expect(getHeading('No plans yet')).toBeOnTheScreen();
  });
});

describe('Compute with must-dos over the budget', () => {
  const plan = buildPlan({ budgetMinutes: 100, candidates: createSampleWithMustDo('Caption', 3) });

  test('says by how much', async () => {
    await renderPlan(plan);

    await pressButtons('Compute');

    expect(getHeading('Must-dos are 20 minutes over the budget')).toBeOnTheScreen();
  });

  test('offers the smallest budget that holds them', async () => {
    await renderPlan(plan);

    await pressButtons('Compute', 'Use 120 min and compute');

    expect(
      getButton('3× Caption, 3 of 3 · 0 unselected, Must do 3, 18 pts, 120 min'),
    ).toBeOnTheScreen();
  });

  test('offers no budget beyond 1,440 minutes', async () => {
    await renderPlan(
      buildPlan({ candidates: [createJob({ minutes: 800, maxCount: 2, minCount: 2 })] }),
    );

    await pressButtons('Compute');

    expect(screen.getByText(/No budget is that long/)).toBeOnTheScreen();
    expect(queryButton(/^Use /)).toBeNull();
  });
});
