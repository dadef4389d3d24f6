import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

import { buildPlan, createJobs } from '../../support/builders';
import {
  fillFields,
  getButton,
  getCandidateNames,
  getField,
  getHeading,
  getStoredPlan,
  openTab,
  pressButtons,
  pressRole,
  pressTwice,
  queryButton,
  renderPlan,
  flushPendingWork,
} from '../../support/renderApp';

/** Returns the label of the field that was last given the focus. */
function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];
}

describe('a new candidate', () => {
  let services;

  beforeEach(async () => {
    services = await renderPlan(buildPlan({ candidates: [] }));
    await pressButtons('New candidate');
  });

  test('opens with the name focused', () => {
    expect(getField('Name')).toHaveProp('autoFocus', true);
  });

  test('saves from a name alone', async () => {
    await fillFields({ Name: 'Tidy' });
    await pressButtons('Save');

    expect(getButton('Tidy, 30 min · 1 point · max 1')).toBeOnTheScreen();
  });

  test('takes presets and steps', async () => {
    await fillFields({ Name: 'Tidy' });
    await pressRole('radio', '45 min');
    await pressRole('radio', '8 points');
    await pressButtons('Increase max count', 'Increase must do', 'Save');

    expect(getButton('Tidy, 45 min · 8 points · max 2, Must do')).toBeOnTheScreen();
  });

  test('hints at the points per hour', async () => {
    await fillFields({ 'Minutes for one': '40', 'Points for one': '8' });

    expect(screen.getByText('12 points an hour')).toBeOnTheScreen();
  });

  test('moves on to the next field with the return key', async () => {
    await fireEvent(getField('Minutes for one'), 'submitEditing');
    await flushPendingWork();

    expect(getFocusedLabel()).toBe('Points for one');
  });

  test('is saved once on a double tap', async () => {
    await fillFields({ Name: 'Tidy' });
    await pressTwice('Save');

    expect(getStoredPlan(services).candidates).toHaveLength(1);
  });

  test('"Save and add another" takes one job after the other', async () => {
    for (const name of ['First', 'Second']) {
      await fillFields({ Name: name });
      await pressButtons('Save and add another');
    }
    await pressButtons('Back');

    expect(getCandidateNames()).toEqual(['First', 'Second']);
  });

  test('"Save and add another" returns the focus to an empty name', async () => {
    await fillFields({ Name: 'First' });
    await pressButtons('Save and add another');

    expect(getFocusedLabel()).toBe('Name');
    expect(getField('Name')).toHaveDisplayValue('');
  });

  test('"Save and add another" confirms the job beside the name', async () => {
    await fillFields({ Name: 'First' });
    await pressButtons('Save and add another');

    expect(screen.getByText('Added “First”')).toBeOnTheScreen();
  });

  test('a max below the must-do count is an inline error', async () => {
    await fillFields({ Name: 'Tidy', 'Must do': '2' });

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('The max count can’t be below the must-do count.')).toBeOnTheScreen();
  });

  test('an error is announced', async () => {
    await fillFields({ 'Minutes for one': '1:75' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The minutes after the hours must be under 60.',
    );
  });

  test('"Save to Catalog" stores the job without its must-do count', async () => {
    await fillFields({ Name: 'Tidy', 'Must do': '1' });
    await pressButtons('Save to Catalog');

    expect(services.storage.readRecords('job:')).toEqual([
      {
        name: 'Tidy',
        minutes: 30,
        points: 1,
        maxCount: 1,
        note: '',
        id: expect.any(String),
        updatedAt: expect.any(String),
      },
    ]);
  });

  test('"Save to Catalog" is not offered twice for the same job', async () => {
    await fillFields({ Name: 'Tidy' });
    await pressButtons('Save to Catalog');

    expect(getButton('In your Catalog')).toBeDisabled();
  });
});

test('the 64th candidate has no "Save and add another"', async () => {
  await renderPlan(buildPlan({ candidates: createJobs(63) }));

  await pressButtons('New candidate');

  expect(queryButton('Save and add another')).toBeNull();
});

describe('an edited candidate', () => {
  const plan = buildPlan();
  const backListeners = new Set();
  let services;

  /** Like Android, asks the newest listener first. */
  async function pressAndroidBack() {
    await act(() => [...backListeners].reverse().some((listener) => listener()));
    await flushPendingWork();
  }

  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
    services = await renderPlan(plan);
    await pressButtons(/^Caption,/);
    await fillFields({ 'Points for one': '7' });
  });

  test.each([
    ['the back button', () => pressButtons('Back')],
    ['Android back', pressAndroidBack],
    ['its tab', () => openTab('Plans')],
  ])('asks before it is left by %s', async (_description, leaveScreen) => {
    await leaveScreen();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps its text on "Keep editing"', async () => {
    await pressButtons('Back', 'Keep editing');

    expect(getField('Points for one')).toHaveDisplayValue('7');
  });

  test('is unchanged after "Discard changes"', async () => {
    await pressButtons('Back', 'Discard changes');

    expect(getButton('Caption, 40 min · 6 points · max 3')).toBeOnTheScreen();
  });

  test('keeps its text and the stored value when the write fails', async () => {
    services.storage.shouldFailWrites = true;

    await pressButtons('Save');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(getField('Points for one')).toHaveDisplayValue('7');
    expect(getStoredPlan(services)).toEqual(plan);
  });

  test('shows no failure once a second try has saved it', async () => {
    services.storage.shouldFailWrites = true;
    await pressButtons('Save');
    services.storage.shouldFailWrites = false;

    await pressButtons('Save');

    expect(screen.queryByText('Couldn’t save')).toBeNull();
  });

  test('is saved in one write of one record', async () => {
    await pressButtons('Save');

    expect(services.storage.writtenKeys).toEqual([[`plan:${plan.id}`]]);
  });

  test('is the only row that renders again', async () => {
    // A host element gets a new props object exactly when its component renders.
    const getRowProps = () =>
      screen
        .getAllByText(/ min · .* · max /, { includeHiddenElements: true })
        .map(({ props }) => props);
    const propsBefore = getRowProps();

    await pressButtons('Save');

    expect(getRowProps().map((props, index) => props !== propsBefore[index])).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('is deleted without a question', async () => {
    await pressButtons('Delete candidate');

    expect(getCandidateNames()).toEqual(['Short-clip edit', 'Thumbnail']);
  });

  test('returns to its former position on Undo', async () => {
    await pressButtons('Delete candidate', 'Undo');

    expect(getStoredPlan(services)).toMatchObject({ candidates: plan.candidates, revision: 2 });
  });
});
