import { screen } from '@testing-library/react-native';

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
  renderApp,
  flushPendingWork,
} from '../../support/renderApp';

test('a double tap on Load sample creates one plan', async () => {
  const services = await renderApp();

  await pressTwice('Load sample');

  expect(services.storage.values.size).toBe(1);
});

test('100 plans are virtualized', async () => {
  await renderApp({ plans: buildList(100, buildPlan) });

  expect(screen.getAllByText('Content desk').length).toBeLessThan(20);
});

test('New plan is refused at the cap, before the form', async () => {
  await renderApp({ plans: buildList(100, buildPlan) });

  await pressButtons('New plan');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(getHeading('Plans')).toBeOnTheScreen();
});

describe('the New plan form', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressButtons('New plan');
  });

  test('echoes a duration in minutes', async () => {
    await fillFields({ Budget: '1h30' });

    expect(screen.getByText('= 90 min')).toBeOnTheScreen();
  });

  test('says why it cannot be saved without a name', async () => {
    await fillFields({ Budget: '60' });

    expect(getButton('Create plan')).toBeDisabled();
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('creates one plan on a double tap', async () => {
    await fillFields({ Name: ' Friday ', Budget: '1:30' });

    await pressTwice('Create plan');

    expect(services.storage.readRecords('plan:')).toMatchObject([
      { name: 'Friday', budgetMinutes: 90 },
    ]);
  });

  test('is not in the way back from the new plan', async () => {
    await fillFields({ Name: 'Friday' });

    await pressButtons('Create plan', 'Back');

    expect(getHeading('Plans')).toBeOnTheScreen();
  });

  test('keeps its text when the write fails', async () => {
    await fillFields({ Name: 'Friday' });
    services.storage.shouldFailWrites = true;

    await pressButtons('Create plan');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Friday');
  });
});

describe('deleting a plan without a gesture', () => {
  const plan = buildComputedPlan();
  let services;

  beforeEach(async () => {
    services = await renderApp({ plans: [plan], reports: [buildReport(plan)] });
    await performAccessibilityAction(getButton(/^Content desk,/), 'delete');
  });

  test('keeps the plan on Cancel', async () => {
    await pressButtons('Cancel');

    expect(getStoredPlan(services)).toEqual(plan);
  });

  test('deletes the plan and leaves its report on confirmation', async () => {
    await pressButtons('Delete plan');

    expect([...services.storage.values.keys()]).toEqual([expect.stringMatching(/^report:/)]);
  });
});

describe('Import', () => {
  test('does nothing when the picker is cancelled', async () => {
    const services = await renderApp();

    await pressButtons('Import plan JSON');

    expect(getHeading('No plans yet')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('keeps its error on screen', async () => {
    const services = await renderApp();
    services.documentPicker.setPickedContent('{');

    await pressButtons('Import plan JSON');
    await flushPendingWork(60_000);

    expect(screen.getByText(/not valid JSON/)).toBeOnTheScreen();
  });

  test('deletes the picked copy', async () => {
    const services = await renderApp();
    services.documentPicker.setPickedContent('{');

    await pressButtons('Import plan JSON');

    expect(services.files.contents.size).toBe(0);
  });
});
