import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { getButton, getCandidateNames, flushPendingWork } from './renderApp';

const ROW_HEIGHT = 60;
const LIST_HEIGHT = 800;
const FIRST_ROW_Y = 200;
const FRAME_MS = 20;

/** Lays out `element`, or its nearest ancestor that listens to layout. */
function fireLayout(element, y, height) {
  if (!element.props.onLayout) return fireLayout(element.parent, y, height);
  return fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: 390, height } } });
}

/** Drags a candidate by its handle, `rowOffset` rows down. Jest has no layout, so it supplies one. */
export async function dragCandidate(name, rowOffset) {
  const names = getCandidateNames();
  await fireLayout(screen.getByTestId('candidate-list'), 0, LIST_HEIGHT);
  for (const [index, rowName] of names.entries()) {
    await fireLayout(getButton(`Reorder ${rowName}`), FIRST_ROW_Y + index * ROW_HEIGHT, ROW_HEIGHT);
  }

  const pan = createGestureController('candidate-drag');
  const startY = FIRST_ROW_Y + (names.indexOf(name) + 0.5) * ROW_HEIGHT;
  await act(() => pan.begin({ y: startY, translationY: 0 }));
  await fireEvent(getButton(`Reorder ${name}`), 'pressIn', { nativeEvent: { pageY: startY } });
  await flushPendingWork(3 * FRAME_MS);
  await act(() => pan.activate({ y: startY, translationY: 0 }));

  const stepCount = Math.abs(rowOffset) * 4 + 1;
  for (let step = 1; step <= stepCount; step++) {
    const translationY = (step / stepCount) * (rowOffset * ROW_HEIGHT + 1);
    await act(() => pan.update({ translationY }));
    await flushPendingWork(FRAME_MS);
  }
  await act(() => pan.end());
  await flushPendingWork();
}
