import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../src/config/theme';
import { buildComputedPlan, buildPlan, createJobs, LIMIT_MESSAGE } from '../support/builders';
import { dragCandidate } from '../support/dragCandidate';
import {
  fillFields,
  getButton,
  getCandidateNames,
  getHeading,
  getStoredPlan,
  pressButtons,
  renderApp,
  renderPlan,
} from '../support/renderApp';

describe('check 1: fresh install', () => {
  test('shows the empty state with New, Import and Load sample', async () => {
    await renderApp();

    expect(getHeading('No plans yet')).toBeOnTheScreen();
    expect(getButton('New plan')).toBeEnabled();
    expect(getButton('Import plan JSON')).toBeEnabled();
    expect(getButton('Load sample')).toBeEnabled();
  });
});

describe('check 2: the sample at 120 minutes', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButtons('Load sample', 'Compute');
  });

  test('selects two clips and one caption', () => {
    expect(
      getButton('2× Short-clip edit, 2 of 2 · 0 unselected, 16 pts, 80 min'),
    ).toBeOnTheScreen();
    expect(getButton('1× Caption, 1 of 3 · 2 unselected, 6 pts, 40 min')).toBeOnTheScreen();
    expect(getButton('0× Thumbnail, 0 of 1 · 1 unselected, 0 pts, 0 min')).toBeOnTheScreen();
  });

  test('totals 22 points in 120 minutes', () => {
    expect(screen.getByLabelText('22 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Used 120 min')).toBeOnTheScreen();
  });

  test('greys only the row with no copies', () => {
    expect(screen.getByText('Thumbnail')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
    expect(screen.getByText('Caption')).toHaveStyle({ color: LIGHT_COLORS.text });
  });
});

describe('check 3: the sample at other budgets', () => {
  beforeEach(() => renderPlan(buildComputedPlan()));

  test('gives 16 points at 90 minutes', async () => {
    await fillFields({ Budget: '90' });
    await pressButtons('Recompute');

    expect(screen.getByLabelText('16 points')).toBeOnTheScreen();
  });

  test('gives 12 points from one clip and one thumbnail at 60 minutes', async () => {
    await fillFields({ Budget: '60' });
    await pressButtons('Recompute');

    expect(screen.getByLabelText('12 points')).toBeOnTheScreen();
    expect(getButton(/^1× Short-clip edit, 1 of 2/)).toBeOnTheScreen();
    expect(getButton(/^1× Thumbnail, 1 of 1/)).toBeOnTheScreen();
  });
});

describe('check 4: after the caption is dragged to the top', () => {
  beforeEach(async () => {
    await renderPlan(buildComputedPlan());
    await dragCandidate('Caption', -1);
  });

  test('the caption is first', () => {
    expect(getCandidateNames()).toEqual(['Caption', 'Short-clip edit', 'Thumbnail']);
  });

  test('the stale badge appears', () => {
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  test('Save report is disabled, with the reason', async () => {
    await pressButtons(/^22 points at 120 min/);

    expect(getButton('Save report')).toBeDisabled();
    expect(screen.getByText(/Recompute to save a report/)).toBeOnTheScreen();
  });

  test('Recompute clears the badge', async () => {
    await pressButtons('Recompute');

    expect(screen.queryByText('Stale')).toBeNull();
    expect(screen.getByText('Fresh')).toBeOnTheScreen();
  });
});

describe('check 5: tie-break', () => {
  test('selects the first of two equal jobs', async () => {
    await renderApp();
    await pressButtons('New plan');
    await fillFields({ Name: 'Tie', Budget: '10' });
    await pressButtons('Create plan');
    for (const name of ['A', 'B']) {
      await pressButtons('New candidate');
      await fillFields({ Name: name, 'Minutes for one': '10', 'Points for one': '5' });
      await pressButtons('Save');
    }

    await pressButtons('Compute');

    expect(getButton(/^1× A, 1 of 1/)).toBeOnTheScreen();
    expect(getButton(/^0× B, 0 of 1/)).toBeOnTheScreen();
  });
});

describe('check 8: validation', () => {
  test.each([
    ['Minutes for one', '0', 'Use a whole number of minutes from 1 to 1,440.'],
    ['Points for one', '1.5', 'Use a whole number from 1 to 1,000,000.'],
  ])('%s of %s disables Save with an inline error', async (label, text, message) => {
    await renderPlan(buildPlan());
    await pressButtons(/^Caption,/);

    await fillFields({ [label]: text });

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('check 9: the candidate cap', () => {
  test.each(['New candidate', 'Add from Catalog', 'Paste a list'])(
    '%s is refused at 64 candidates',
    async (name) => {
      const services = await renderPlan(buildPlan({ candidates: createJobs(64) }));

      await pressButtons(name);

      expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
      expect(getHeading('Content desk')).toBeOnTheScreen();
      expect(getStoredPlan(services).candidates).toHaveLength(64);
    },
  );
});
