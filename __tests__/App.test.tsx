import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { toStorageEntries } from '../dev/seed/recordFactory';
import { ErrorBoundary } from '../src/components/shell/ErrorBoundary';
import { createFakeServices } from './fakes/fakeServices';
import { buildPlan } from './support/builders';
import {
  getButton,
  getHeading,
  openCard,
  openTab,
  pressButtons,
  renderApp,
  restartApp,
  startApp,
} from './support/renderApp';

const PLAN_ENTRIES = toStorageEntries({ plans: [buildPlan()] });

test('a computed plan is there after a restart', async () => {
  const services = await renderApp();
  await pressButtons('Load sample', 'Compute');

  await restartApp(services);

  expect(getButton('Content desk, 120 min · 3 candidates, 22 points, Fresh')).toBeOnTheScreen();
});

test('start-up deletes old exports', async () => {
  const services = createFakeServices();
  await services.files.writeText('cache/exports/old.csv', 'old');

  await startApp(services);

  expect(services.files.contents.size).toBe(0);
});

describe('when storage cannot be read', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices(PLAN_ENTRIES);
    services.storage.shouldFailReads = true;
    await startApp(services);
  });

  test('shows a retry screen and not the empty state', () => {
    expect(getHeading('Couldn’t open your plans')).toBeOnTheScreen();
    expect(screen.queryByText('No plans yet')).toBeNull();
  });

  test('a retry opens the plans', async () => {
    services.storage.shouldFailReads = false;

    await pressButtons('Try again');

    expect(getButton(/^Content desk,/)).toBeOnTheScreen();
  });
});

test('a newer format version asks for an update', async () => {
  const services = createFakeServices(PLAN_ENTRIES);
  services.storage.formatVersion = 2;

  await startApp(services);

  expect(getHeading('Update Hourful')).toBeOnTheScreen();
});

describe('with a corrupt record', () => {
  beforeEach(() =>
    startApp(createFakeServices([...PLAN_ENTRIES, { key: 'plan:corrupt', value: '{' }])),
  );

  test('the other records open', async () => {
    await openCard('Content desk');

    expect(getButton(/^Caption,/)).toBeOnTheScreen();
  });

  test('Settings says how many are unreadable', async () => {
    await openTab('Settings');

    expect(screen.getByText('1 record can’t be read')).toBeOnTheScreen();
  });

  test('the backup flow says how many it leaves out', async () => {
    await openTab('Settings');
    await pressButtons('Back up everything');

    expect(getHeading('1 record can’t be backed up')).toBeOnTheScreen();
  });
});

test('the error boundary recovers from a render error on a retry', async () => {
  jest.useFakeTimers();
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Injected render failure');
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await pressButtons('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
