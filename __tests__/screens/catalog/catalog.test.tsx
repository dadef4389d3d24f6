import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCatalogJob, createJob, createJobs, LIMIT_MESSAGE } from '../../support/builders';
import {
  fillFields,
  getButton,
  getHeading,
  openTab,
  pressButtons,
  renderApp,
} from '../../support/renderApp';

async function renderCatalog(jobs) {
  const services = await renderApp({ catalogJobs: jobs.map(buildCatalogJob) });
  await openTab('Catalog');
  return services;
}

function getJobRows() {
  return screen.queryAllByRole('button', { name: / · max / });
}

test('an empty Catalog says "No saved jobs"', async () => {
  await renderCatalog([]);

  expect(getHeading('No saved jobs')).toBeOnTheScreen();
});

test('a new job appears with the count against the cap', async () => {
  await renderCatalog([]);
  await pressButtons('New job');
  await fillFields({ Name: 'Invoice' });

  await pressButtons('Save');

  expect(getButton(/^Invoice,/)).toBeOnTheScreen();
  expect(screen.getByText('Saved jobs · 1 of 300')).toBeOnTheScreen();
});

test('the editor has no must-do count', async () => {
  await renderCatalog([]);

  await pressButtons('New job');

  expect(screen.queryByLabelText('Must do')).toBeNull();
});

test('a pasted list goes into the Catalog', async () => {
  await renderCatalog([]);
  await pressButtons('Paste a list');
  await fillFields({ 'One job a line': 'Read\nWrite' });

  await pressButtons('Add 2 jobs');

  expect(getJobRows()).toHaveLength(2);
});

test('search ignores case and accents', async () => {
  await renderCatalog([createJob({ name: 'Café run' }), createJob({ name: 'Invoice' })]);

  await fillFields({ 'Search saved jobs': 'CAFE' });

  expect(getJobRows()).toEqual([getButton(/^Café run,/)]);
});

test('a search without matches says so', async () => {
  await renderCatalog([createJob()]);

  await fillFields({ 'Search saved jobs': 'zebra' });

  expect(getHeading('No matching jobs')).toBeOnTheScreen();
});

test('Undo brings a deleted job back', async () => {
  const services = await renderCatalog([createJob({ name: 'Invoice' })]);
  const jobsBefore = services.storage.readRecords('job:');

  await pressButtons(/^Invoice,/, 'Delete job', 'Undo');

  expect(services.storage.readRecords('job:')).toEqual(jobsBefore);
});

test('a toast is announced with its action', async () => {
  await renderCatalog([createJob({ name: 'Invoice' })]);

  await pressButtons(/^Invoice,/, 'Delete job');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Deleted “Invoice”. Undo available',
  );
});

test('300 jobs are virtualized', async () => {
  await renderCatalog(createJobs(300));

  expect(getJobRows().length).toBeLessThan(30);
});

test('New job is refused at the cap, with what to do', async () => {
  await renderCatalog(createJobs(300));

  await pressButtons('New job');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(
    screen.getByText('Hourful holds 300 Catalog jobs. Delete one to make room.'),
  ).toBeOnTheScreen();
});
