import { fireEvent, screen } from '@testing-library/react-native';

import { buildComputedPlan, buildReport, buildList } from '../../support/builders';
import {
  getButton,
  getHeading,
  openCard,
  openTab,
  pressButtons,
  pressTwice,
  renderApp,
} from '../../support/renderApp';

const plan = buildComputedPlan();

test('an empty list says how to make a report', async () => {
  await renderApp();

  await openTab('Reports');

  expect(getHeading('No reports yet')).toBeOnTheScreen();
});

test('150 reports are virtualized', async () => {
  await renderApp({ reports: buildList(150, () => buildReport(plan)) });

  await openTab('Reports');

  expect(screen.getByText('Saved reports · 150 of 150')).toBeOnTheScreen();
  expect(screen.getAllByText('Content desk · 120 min').length).toBeLessThan(20);
});

describe('an open report', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ reports: [buildReport(plan)] });
    await openTab('Reports');
    await openCard('Content desk · 120 min');
  });

  test('is kept when its deletion is cancelled', async () => {
    await pressButtons('Delete report', 'Cancel');

    expect(services.storage.values.size).toBe(1);
  });

  test('returns to the list when it is deleted', async () => {
    await pressButtons('Delete report', 'Delete report');

    expect(getHeading('No reports yet')).toBeOnTheScreen();
  });

  test('previews its CSV as a table', async () => {
    await pressButtons('CSV');

    expect(screen.getByText('Caption').parent).toHaveTextContent(
      ['120', '2', 'Caption', '40', '6', '1', '3', '2', '40', '6'].join(''),
    );
  });

  test('previews its JSON as text', async () => {
    await pressButtons('JSON');

    expect(screen.getByText('"reportKind": "batch",')).toBeOnTheScreen();
  });

  test('starts one export on a double tap', async () => {
    await pressTwice('Export PDF');

    expect(services.printer.printToFile).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['CSV', 'Couldn’t create the CSV file'],
    ['Export PDF', 'Couldn’t create the PDF file'],
  ])('a failed write of %s shows a toast and leaves no file', async (buttonName, message) => {
    services.files.shouldFailWrites = true;

    await pressButtons(buttonName);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.files.contents.size).toBe(0);
  });

  test('a failed print can be tried again', async () => {
    services.printer.printToFile.mockRejectedValueOnce(new Error('Injected print failure'));

    await pressButtons('Export PDF', 'Export PDF');

    expect(getHeading('PDF preview')).toBeOnTheScreen();
  });

  test('Share works when the file cannot be read back', async () => {
    services.files.readBytes.mockRejectedValueOnce(new Error('Injected read failure'));

    await pressButtons('CSV', 'Share');

    expect(getHeading('No preview')).toBeOnTheScreen();
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('a crash of the PDF viewer shows that there is no preview', async () => {
    await pressButtons('Export PDF');

    await fireEvent(screen.getByLabelText('PDF pages'), 'error');

    expect(getHeading('No preview')).toBeOnTheScreen();
  });

  test('Share is disabled while the sheet is open', async () => {
    services.sharing.shareFile.mockReturnValueOnce(new Promise(() => undefined));

    await pressButtons('CSV', 'Share');

    expect(getButton('Share')).toBeDisabled();
  });

  test('closing the share sheet shows no toast', async () => {
    await pressButtons('CSV', 'Share');

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });
});
