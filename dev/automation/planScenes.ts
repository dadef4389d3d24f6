import type { Page } from '@playwright/test';

import { SAMPLE_PLAN } from '../../src/config/samplePlan';
import { removeCandidate } from '../../src/services/model/plan';
import { buildDemoRecords, buildExtremeRecords } from '../seed/demoRecords';
import { buildFullRecords } from '../seed/fullRecords';
import { createRecordFactory } from '../seed/recordFactory';
import { chooseFile, dragElement, getButton, getField, pressButtons, startDrag } from './appPage';
import type { Scene } from './scene';

const CONTENT_PLAN = /^Content desk,/;
const CHORES_PLAN = /^Saturday chores,/;
const EXTREME_PLAN = /^Colour-grade.*candidates/;
const FULL_PLAN = /^Plan 1 /;
const RESULT_LINK = /points at .* min/;

const FAILING_WRITES_SCRIPT = `{
  const put = IDBObjectStore.prototype.put;
  IDBObjectStore.prototype.put = function (value, key) {
    if (typeof value === 'string') throw new Error('Injected write failure');
    return put.call(this, value, key);
  };
}`;

const demo = { buildRecords: buildDemoRecords };
const extreme = { buildRecords: buildExtremeRecords };
const full = { buildRecords: buildFullRecords };

function createPressSequence(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return (page) => pressButtons(page, ...names);
}

function createFillSequence(
  buttonNames: (string | RegExp)[],
  texts: Record<string, string>,
  ...lastButtonNames: string[]
): (page: Page) => Promise<void> {
  return async (page) => {
    await pressButtons(page, ...buttonNames);
    for (const [label, text] of Object.entries(texts)) await getField(page, label).fill(text);
    await pressButtons(page, ...lastButtonNames);
  };
}

async function scrollList(page: Page, name: string | RegExp): Promise<void> {
  const target = getButton(page, name);
  while ((await target.count()) === 0) {
    await page.mouse.move(160, 260);
    await page.mouse.wheel(0, 400);
    await page.waitForTimeout(100);
  }
  await target.scrollIntoViewIfNeeded();
}

export const PLAN_SCENES: Scene[] = [
  { name: 'plans-empty' },
  {
    name: 'plans-one',
    buildRecords: () => ({ plans: [createRecordFactory().buildPlan(SAMPLE_PLAN)] }),
  },
  { name: 'plans', ...demo },
  { name: 'plans-extreme', ...extreme },
  { name: 'plans-full', ...full, navigate: createPressSequence('New plan') },
  { name: 'plans-menu', ...demo, navigate: createPressSequence('More ways to add a plan') },
  {
    name: 'plans-swiped',
    ...demo,
    navigate: (page) => dragElement(getButton(page, CONTENT_PLAN), -130, 0),
  },
  {
    name: 'plans-import-error',
    navigate: async (page) => {
      const candidates = [
        ...SAMPLE_PLAN.candidates,
        { name: 'Voice-over', minutes: 0, points: 3, maxCount: 1 },
      ];
      await chooseFile(
        page,
        'Import plan JSON',
        JSON.stringify({ schema: 1, kind: 'plan', ...SAMPLE_PLAN, candidates }),
      );
    },
  },
  {
    name: 'new-plan-keyboard',
    hasKeyboard: true,
    navigate: createFillSequence(['New plan'], { Name: 'Friday afternoon', Budget: '2h30' }),
  },
  {
    name: 'new-plan-discard',
    navigate: createFillSequence(['New plan'], { Name: 'Friday' }, 'Back'),
  },
  {
    name: 'plan-empty',
    navigate: createFillSequence(['New plan'], { Name: 'Friday afternoon' }, 'Create plan'),
  },
  { name: 'plan', ...demo, navigate: createPressSequence(CONTENT_PLAN) },
  { name: 'plan-stale', ...demo, navigate: createPressSequence(CHORES_PLAN) },
  { name: 'plan-extreme', ...extreme, navigate: createPressSequence(EXTREME_PLAN) },
  { name: 'plan-full', ...full, navigate: createPressSequence(FULL_PLAN, 'New candidate') },
  {
    name: 'plan-budget-keyboard',
    ...demo,
    hasKeyboard: true,
    navigate: createFillSequence([CONTENT_PLAN], { Budget: '1:75' }),
  },
  {
    name: 'plan-comparison-link',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, 'Compare', 'Back'),
  },
  {
    name: 'plan-dragging',
    ...demo,
    navigate: async (page) => {
      await pressButtons(page, CONTENT_PLAN);
      await startDrag(getButton(page, 'Reorder Caption'), 0, -44);
    },
  },
  {
    name: 'plan-reorder-menu',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, 'Reorder Caption'),
  },
  { name: 'plan-menu', ...demo, navigate: createPressSequence(CONTENT_PLAN, 'Plan actions') },
  {
    name: 'plan-rename-keyboard',
    ...demo,
    hasKeyboard: true,
    navigate: createPressSequence(CONTENT_PLAN, 'Plan actions', 'Rename'),
  },
  {
    name: 'plan-delete',
    ...extreme,
    navigate: createPressSequence(EXTREME_PLAN, 'Plan actions', 'Delete plan'),
  },
  {
    name: 'plan-undo',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, /^Caption,/, 'Delete candidate'),
  },
  {
    name: 'plan-must-do-refusal',
    ...demo,
    navigate: createFillSequence([CHORES_PLAN], { Budget: '30' }, 'Recompute'),
  },
  {
    name: 'candidate-new-keyboard',
    ...demo,
    hasKeyboard: true,
    navigate: createFillSequence([CONTENT_PLAN, 'New candidate'], { Name: 'Voice-over' }),
  },
  {
    name: 'candidate-added-keyboard',
    ...demo,
    hasKeyboard: true,
    navigate: createFillSequence(
      [CONTENT_PLAN, 'New candidate'],
      { Name: 'Voice-over' },
      'Save and add another',
    ),
  },
  { name: 'candidate', ...demo, navigate: createPressSequence(CHORES_PLAN, /^Weekly food shop,/) },
  {
    name: 'candidate-invalid',
    ...demo,
    navigate: createFillSequence([CONTENT_PLAN, /^Short-clip edit,/], {
      'Minutes for one': '1h30',
      'Must do': '3',
      'Points for one': '1.5',
    }),
  },
  {
    name: 'candidate-write-failure',
    ...demo,
    initScript: FAILING_WRITES_SCRIPT,
    navigate: createFillSequence([CONTENT_PLAN, 'New candidate'], { Name: 'Voice-over' }, 'Save'),
  },
  { name: 'picker-empty', navigate: createPressSequence('Load sample', 'Add from Catalog') },
  {
    name: 'picker',
    ...demo,
    navigate: async (page) => {
      await pressButtons(page, CONTENT_PLAN, 'Add from Catalog');
      for (const name of ['Caption', 'Clear out the shed'])
        await page.getByRole('checkbox', { name }).click();
    },
  },
  {
    name: 'picker-over-cap',
    buildRecords: () => {
      const { plans, catalogJobs } = buildFullRecords({ fraction: 0.01 });
      return { plans: [removeCandidate(plans[0], plans[0].candidates[0].id)], catalogJobs };
    },
    navigate: async (page) => {
      await pressButtons(page, FULL_PLAN, 'Add from Catalog');
      for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
    },
  },
  { name: 'paste-empty', ...demo, navigate: createPressSequence(CONTENT_PLAN, 'Paste a list') },
  {
    name: 'paste',
    ...demo,
    navigate: createFillSequence([CONTENT_PLAN, 'Paste a list'], {
      'One job a line':
        'Edit reel; 1h15; 8; 2; For Friday\n- Water plants\nCall bank, soon\nEdit reel,30,1,000',
    }),
  },
  {
    name: 'paste-over-cap',
    ...demo,
    navigate: createFillSequence([CONTENT_PLAN, 'Paste a list'], {
      'One job a line': 'Flash cards; 15; 2\n'.repeat(70),
    }),
  },
  { name: 'result', ...demo, navigate: createPressSequence(CONTENT_PLAN, RESULT_LINK) },
  { name: 'result-many', ...demo, navigate: createPressSequence(CHORES_PLAN, 'Recompute') },
  { name: 'result-stale', ...demo, navigate: createPressSequence(CHORES_PLAN, RESULT_LINK) },
  { name: 'result-extreme', ...extreme, navigate: createPressSequence(EXTREME_PLAN, RESULT_LINK) },
  { name: 'result-full', ...full, navigate: createPressSequence(FULL_PLAN, RESULT_LINK) },
  {
    name: 'result-no-candidates',
    navigate: createFillSequence(
      ['New plan'],
      { Name: 'Friday', Budget: '0' },
      'Create plan',
      'Compute',
    ),
  },
  {
    name: 'result-chart',
    ...demo,
    navigate: async (page) => {
      await pressButtons(page, CHORES_PLAN, 'Recompute');
      await scrollList(page, 'Plan what’s left');
      await dragElement(page.getByRole('slider'), 40, 0);
    },
  },
  {
    name: 'why-costs-points',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, RESULT_LINK, /^0× Caption, 0 of/),
  },
  {
    name: 'why-at-max',
    ...extreme,
    navigate: createPressSequence(EXTREME_PLAN, RESULT_LINK, /^99× Colour-grade/),
  },
  {
    name: 'save-report',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, RESULT_LINK, 'Save report'),
  },
  {
    name: 'report-saved',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, RESULT_LINK, 'Save report', 'Save'),
  },
  { name: 'compare', ...demo, navigate: createPressSequence(CONTENT_PLAN, 'Compare') },
  {
    name: 'compare-keyboard',
    ...demo,
    hasKeyboard: true,
    navigate: createFillSequence([CONTENT_PLAN, 'Compare'], { 'Budget B': '2h30' }),
  },
  { name: 'compare-extreme', ...extreme, navigate: createPressSequence(EXTREME_PLAN, 'Compare') },
  {
    name: 'compare-must-do',
    ...demo,
    navigate: createFillSequence([CHORES_PLAN, 'Compare'], { 'Budget B': '30' }),
  },
  {
    name: 'compare-must-do-a',
    ...demo,
    navigate: createFillSequence([CHORES_PLAN], { Budget: '30' }, 'Compare'),
  },
  {
    name: 'compare-applied',
    ...demo,
    navigate: createPressSequence(
      CONTENT_PLAN,
      'Compare',
      'Apply budget B to plan',
      'Change budget',
    ),
  },
  {
    name: 'compare-batch-b',
    ...demo,
    navigate: async (page) => {
      await pressButtons(page, CONTENT_PLAN, 'Compare');
      await page.getByRole('radio', { name: 'Batch B' }).click();
    },
  },
  {
    name: 'compare-apply',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, 'Compare', 'Apply budget B to plan'),
  },
  {
    name: 'compare-stale',
    ...demo,
    navigate: createPressSequence(CONTENT_PLAN, 'Compare', 'Back', '5 minutes more', /^Comparison/),
  },
];
