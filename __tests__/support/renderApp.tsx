import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { toStorageEntries } from '../../dev/seed/recordFactory';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/fakeServices';

/** Longer than a transition and shorter than a toast. */
const SETTLE_TIME_MS = 400;

/** Lets pending writes and transitions finish. */
export async function flushPendingWork(timeMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(timeMs));
}

export async function startApp(services) {
  jest.useFakeTimers();
  await render(<App services={services} />);
  await flushPendingWork();
  return services;
}

export function renderApp(records = {}) {
  return startApp(createFakeServices(toStorageEntries(records)));
}

export async function restartApp(services) {
  await screen.unmount();
  await startApp(services);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressElement(element) {
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(element);
  await flushPendingWork();
}

/** Presses the named buttons in order. */
export async function pressButtons(...names) {
  for (const name of names) await pressElement(getButton(name));
}

/** Delivers two presses before anything can render or finish. */
export async function pressTwice(name) {
  const { onClick } = getButton(name).props;
  await act(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await flushPendingWork();
}

export function pressRole(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function openTab(name) {
  return pressRole('tab', name);
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Replaces the text of each labelled field, without leaving it. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await fireEvent.changeText(getField(label), text);
  await flushPendingWork();
}

export async function performAccessibilityAction(element, actionName) {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPendingWork();
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Opens a plan or a report from its card. */
export async function openCard(title) {
  await fireEvent.press(getButton(new RegExp(`^${title},`)));
  await flushPendingWork();
}

/** Starts the app with `plan` and any other records, and opens the plan. */
export async function renderPlan(plan, records = {}) {
  const services = await renderApp({ ...records, plans: [plan, ...(records.plans ?? [])] });
  await openCard(plan.name);
  return services;
}

/** Returns the names on Plan detail, from top to bottom. */
export function getCandidateNames() {
  return screen
    .queryAllByRole('button', { name: /^Reorder / })
    .map((handle) =>
      (handle.props['aria-label'] ?? handle.props.accessibilityLabel).replace('Reorder ', ''),
    );
}

export function getStoredPlan(services) {
  return services.storage.readRecords('plan:')[0];
}
