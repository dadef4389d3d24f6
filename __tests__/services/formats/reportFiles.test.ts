import * as fc from 'fast-check';
import Papa from 'papaparse';

import { buildReportHtml } from '../../../src/services/formats/pdf/buildReportHtml';
import { buildReportCsv } from '../../../src/services/formats/reportCsv';
import { buildReportJson } from '../../../src/services/formats/reportJson';
import { buildResultText } from '../../../src/services/formats/resultText';
import { planDrafts } from '../../support/arbitraries';
import {
  buildComputedPlan,
  buildReport,
  createJob,
  createJobs,
  createSampleWithMustDo,
} from '../../support/builders';

const comparisonReport = buildReport(buildComputedPlan(), 90);
const mustDoReport = buildReport(
  buildComputedPlan({ candidates: createSampleWithMustDo('Caption', 2) }),
);

function buildReportWithName(name) {
  return buildReport(buildComputedPlan({ name, candidates: [createJob({ name })] }));
}

function parseCsv(report) {
  return Papa.parse(buildReportCsv(report), { header: true, delimiter: ',', newline: '\r\n' }).data;
}

describe('CSV', () => {
  test('has a byte-order mark, CRLF and one row per candidate per budget', () => {
    expect(buildReportCsv(comparisonReport).split('\r\n')).toEqual([
      '\ufeffbudget,position,name,minutes,points,chosen,max,unselected,minutesContribution,pointsContribution',
      '120,1,Short-clip edit,40,8,2,2,0,80,16',
      '120,2,Caption,40,6,1,3,2,40,6',
      '120,3,Thumbnail,20,4,0,1,1,0,0',
      '90,1,Short-clip edit,40,8,2,2,0,80,16',
      '90,2,Caption,40,6,0,3,3,0,0',
      '90,3,Thumbnail,20,4,0,1,1,0,0',
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@sum', ' =1', '\t=1', '=1\n+2', '＝1'])(
    'keeps the formula %j as text',
    (name) => {
      expect(parseCsv(buildReportWithName(name))[0].name).toBe(`'${name}`);
    },
  );

  test.each(['a"b,c', '<script>', '../x|y', 'two\nlines', '週次 🎉'])(
    'keeps the name %j unchanged',
    (name) => {
      expect(parseCsv(buildReportWithName(name))[0].name).toBe(name);
    },
  );

  test('of any report parses back to the same numbers', () => {
    fc.assert(
      fc.property(planDrafts, fc.integer({ min: 0, max: 1440 }), (draft, budgetB) => {
        const report = buildReport(buildComputedPlan(draft), budgetB);
        const expectedRows = [report.resultA, report.resultB].flatMap(({ budgetMinutes, counts }) =>
          draft.candidates.map(({ minutes, points, maxCount }, index) => {
            const count = counts[index];
            return [
              budgetMinutes,
              index + 1,
              minutes,
              points,
              count,
              maxCount,
              maxCount - count,
              count * minutes,
              count * points,
            ];
          }),
        );

        expect(
          parseCsv(report).map(({ name, ...numbers }) => Object.values(numbers).map(Number)),
        ).toEqual(expectedRows);
      }),
      { numRuns: 50 },
    );
  });
});

describe('JSON', () => {
  test('keeps the file kind and the report kind apart', () => {
    expect(JSON.parse(buildReportJson(comparisonReport))).toMatchObject({
      schema: 1,
      kind: 'report',
      reportKind: 'comparison',
      resultA: { budgetMinutes: 120, counts: [2, 1, 0] },
      resultB: { budgetMinutes: 90, counts: [2, 0, 0] },
    });
  });

  test('has a must-do count only where it is not 0', () => {
    expect(JSON.parse(buildReportJson(mustDoReport)).candidates.slice(0, 2)).toEqual([
      { name: 'Short-clip edit', minutes: 40, points: 8, maxCount: 2 },
      { name: 'Caption', minutes: 40, points: 6, maxCount: 3, minCount: 2 },
    ]);
  });
});

describe('PDF HTML', () => {
  test('escapes names and the title', () => {
    const html = buildReportHtml(buildReportWithName('<script>"&'));

    expect(html).not.toContain('<script>');
    expect(html).toContain('<bdi>&lt;script&gt;&quot;&amp;</bdi>');
  });

  test('marks must-dos', () => {
    expect(buildReportHtml(mustDoReport)).toContain('Must do 2');
  });

  test('has each row exactly once across its pages', () => {
    const candidates = createJobs(64);

    const html = buildReportHtml(buildReport(buildComputedPlan({ candidates })));

    expect(html.match(/(?<=<bdi>)Job \d+/g)).toEqual(candidates.map(({ name }) => name));
  });

  test('has one page for a report without candidates', () => {
    expect(buildReportHtml(buildReport(buildComputedPlan({ candidates: [] })))).toContain(
      'Page 1 of 1',
    );
  });
});

describe('shared text', () => {
  test('lists the chosen jobs under the totals', () => {
    expect(buildResultText('Content desk', buildComputedPlan().result)).toBe(
      'Content desk\n22 points in 120 of 120 min\n\n• 2× Short-clip edit (80 min)\n• 1× Caption (40 min)',
    );
  });
});
