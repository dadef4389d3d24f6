import { screen } from '@testing-library/react-native';

import {
  buildCatalogJob,
  buildPlan,
  createJob,
  createJobs,
  LIMIT_MESSAGE,
} from '../../support/builders';
import {
  fillFields,
  getButton,
  getCandidateNames,
  getField,
  getHeading,
  openTab,
  pressButtons,
  pressRole,
  renderPlan,
} from '../../support/renderApp';

const LIST_FIELD = 'One job a line';

describe('the Catalog picker', () => {
  const catalogJobs = ['Archive', 'Invoice'].map((name) => buildCatalogJob(createJob({ name })));

  async function selectBothJobs(candidates) {
    const services = await renderPlan(buildPlan({ candidates }), { catalogJobs });
    await pressButtons('Add from Catalog');
    await pressRole('checkbox', /^Invoice/);
    await pressRole('checkbox', /^Archive/);
    return services;
  }

  test('appends the jobs in the order of selection', async () => {
    await selectBothJobs(createJobs(1));

    await pressButtons('Add 2 jobs');

    expect(getCandidateNames()).toEqual(['Job 1', 'Invoice', 'Archive']);
  });

  test('shows how many more fit', async () => {
    await selectBothJobs(createJobs(60));

    expect(screen.getByText('Room for 2 more')).toBeOnTheScreen();
  });

  test('blocks a selection that would pass 64', async () => {
    await selectBothJobs(createJobs(63));

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Add 2 jobs')).toBeDisabled();
  });

  test('keeps selected jobs that a search hides', async () => {
    await selectBothJobs([]);

    await fillFields({ 'Search saved jobs': 'inv' });

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(getButton('Add 2 jobs')).toBeEnabled();
  });

  test('drops a selected job that is deleted meanwhile', async () => {
    await selectBothJobs([]);
    await openTab('Catalog');
    await pressButtons(/^Invoice/, 'Delete job');

    await openTab('Plans');

    expect(getButton('Add 1 job')).toBeEnabled();
  });

  test('says how to fill an empty Catalog', async () => {
    await renderPlan(buildPlan());

    await pressButtons('Add from Catalog');

    expect(screen.getByText(/press “Save to Catalog” in any candidate/)).toBeOnTheScreen();
  });
});

describe('pasting a list', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(buildPlan({ candidates: [] }));
    await pressButtons('Paste a list');
  });

  test('marks default values in the preview', async () => {
    await fillFields({ [LIST_FIELD]: 'Edit reel; 1h15' });

    expect(screen.getByText('75 min · 1 point* · max 1*')).toBeOnTheScreen();
  });

  test('adds nothing while a line is wrong, and names the line', async () => {
    await fillFields({ [LIST_FIELD]: 'Water plants\nCall bank, soon' });

    expect(screen.getByText('Line 2')).toBeOnTheScreen();
    expect(getButton('Add 1 job')).toBeDisabled();
  });

  test('adds every job in one write', async () => {
    await fillFields({ [LIST_FIELD]: 'Edit reel; 1h15; 8; 2\n- Water plants' });

    await pressButtons('Add 2 jobs');

    expect(getCandidateNames()).toEqual(['Edit reel', 'Water plants']);
    expect(services.storage.writtenKeys).toHaveLength(1);
  });

  test('refuses a list that would pass the cap', async () => {
    await fillFields({ [LIST_FIELD]: 'Read\n'.repeat(500) });

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Add jobs')).toBeDisabled();
  });

  test('keeps the text when the write fails', async () => {
    await fillFields({ [LIST_FIELD]: 'Read' });
    services.storage.shouldFailWrites = true;

    await pressButtons('Add 1 job');

    expect(getField(LIST_FIELD)).toHaveDisplayValue('Read');
  });

  test('asks before the text is left behind', async () => {
    await fillFields({ [LIST_FIELD]: 'Read' });

    await pressButtons('Back');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
