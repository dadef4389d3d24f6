import { fireEvent, screen } from '@testing-library/react-native';

import { buildReportJson } from '../../src/services/formats/reportJson';
import { buildComputedPlan, buildReport } from '../support/builders';
import {
  getButton,
  getCandidateNames,
  openCard,
  openTab,
  pressButtons,
  renderApp,
  renderPlan,
} from '../support/renderApp';

describe('check 10: importing an exported plan', () => {
  const original = buildComputedPlan();
  let services;

  beforeEach(async () => {
    services = await renderPlan(original);
    await pressButtons('Plan actions', 'Export plan JSON', 'Back', 'Back');
    services.documentPicker.setPickedContent(
      services.files.contents.get('cache/exports/Content-desk.json'),
    );
    await pressButtons('More ways to add a plan', 'Import plan JSON');
  });

  test('opens a plan with the same order', () => {
    expect(getCandidateNames()).toEqual(['Short-clip edit', 'Caption', 'Thumbnail']);
  });

  test('opens a plan with no result', () => {
    expect(screen.getByText('Not computed')).toBeOnTheScreen();
  });

  test('gives the plan and its candidates new ids', () => {
    const plans = services.storage.readRecords('plan:');
    const ids = plans.flatMap((plan) => [plan.id, ...plan.candidates.map(({ id }) => id)]);

    expect(new Set(ids).size).toBe(8);
  });
});

describe('check 10: importing a report', () => {
  test('is rejected with its own message', async () => {
    const services = await renderApp();
    services.documentPicker.setPickedContent(buildReportJson(buildReport(buildComputedPlan())));

    await pressButtons('Import plan JSON');

    expect(screen.getByText(/This is a report, and reports can’t be imported/)).toBeOnTheScreen();
    expect(services.storage.values.size).toBe(0);
  });
});

describe('check 11: a 600 KiB file', () => {
  test('is rejected by its size, without being read', async () => {
    const services = await renderApp();
    services.documentPicker.setPickedContent(JSON.stringify({ padding: 'x'.repeat(600 * 1024) }));

    await pressButtons('Import plan JSON');

    expect(screen.getByText(/too large: a plan file is at most 512 KiB/)).toBeOnTheScreen();
    expect(services.files.readBytes).not.toHaveBeenCalled();
  });
});

// e2e/pdf.spec.ts prints and previews the real PDF.
describe('check 12: exporting a comparison as a PDF', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ reports: [buildReport(buildComputedPlan(), 90)] });
    await openTab('Reports');
    await openCard('Content desk · 120 vs 90 min');
    await pressButtons('Export PDF');
  });

  test('prints three pages, each with the table header', () => {
    const pages = services.printer.printToFile.mock.calls[0][0].split('<section>').slice(1);

    expect(pages.map((page) => page.includes('<thead>'))).toEqual([true, true, true]);
  });

  test('previews the file that was printed', () => {
    const [content] = services.files.contents.values();

    expect(screen.getByLabelText('PDF pages').props.html).toContain(content.toString('base64'));
  });

  test('shows the page count that the viewer reports', async () => {
    await fireEvent(
      screen.getByLabelText('PDF pages'),
      'message',
      '{"type":"loaded","pageCount":3}',
    );

    expect(screen.getByText('3 pages')).toBeOnTheScreen();
  });

  test('opens the share sheet from the preview', async () => {
    await pressButtons('Share');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      uri: 'cache/exports/Content-desk-120-vs-90-min.pdf',
      name: 'Content-desk-120-vs-90-min.pdf',
      type: 'pdf',
    });
    expect(getButton('Share')).toBeEnabled();
  });
});
