import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { CandidateRow, type CandidateRowHandlers } from '../../components/jobs/CandidateRow';
import { Card, getSegmentPosition } from '../../components/kit/Card';
import { Text } from '../../components/kit/Text';
import { SCREEN_LIST_PROPS } from '../../components/shell/ScrollContent';
import { CAPS } from '../../config/limits';
import { MOTION_DURATION_MS } from '../../config/theme';
import { useServices } from '../../hooks/useApp';
import { useCandidateOrder } from '../../hooks/useCandidateOrder';
import { useShowDialog, type MenuItem } from '../../hooks/useDialog';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import type { Candidate, Plan } from '../../services/model/records';

/** A dragged row stays opaque, because it passes over the text of other rows. */
const CELL_ANIMATIONS = { opacity: 1 };

function useRowHandlers(
  planId: string,
  moveCandidate: (candidateId: string, toIndex: number) => Promise<void>,
): CandidateRowHandlers {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const reportError = useErrorReporter();
  const { deleteCandidate } = useUndoableDelete();

  return useMemo(() => {
    const onMove = ({ id }: Candidate, toIndex: number): void => void moveCandidate(id, toIndex);
    const onDelete = ({ id }: Candidate): void =>
      void deleteCandidate(planId, id).catch(reportError);
    return {
      onMove,
      onDelete,
      onEdit: ({ id }) => navigation.navigate('EditCandidate', { planId, candidateId: id }),
      onOpenMenu(candidate, index, { isFirst, isLast }) {
        const upItems: MenuItem[] = [
          { label: 'Move to top', icon: 'moveToTop', onPress: () => onMove(candidate, 0) },
          { label: 'Move up', icon: 'moveUp', onPress: () => onMove(candidate, index - 1) },
        ];
        const downItems: MenuItem[] = [
          { label: 'Move down', icon: 'moveDown', onPress: () => onMove(candidate, index + 1) },
          {
            label: 'Move to bottom',
            icon: 'moveToBottom',
            onPress: () => onMove(candidate, CAPS.candidates),
          },
        ];
        showDialog({
          title: candidate.name,
          items: [
            ...(isFirst ? [] : upItems),
            ...(isLast ? [] : downItems),
            {
              label: 'Delete',
              icon: 'delete',
              isDestructive: true,
              onPress: () => onDelete(candidate),
            },
          ],
        });
      },
    };
  }, [planId, navigation, showDialog, moveCandidate, deleteCandidate, reportError]);
}

interface Props {
  plan: Plan;
  header: ReactElement;
  footer?: ReactElement;
}

/** The plan's candidates in saved order, with drag handles. */
export function CandidateList({ plan, header, footer }: Props): ReactElement {
  const { play: playHaptic } = useServices().haptics;
  const isMotionReduced = useReducedMotion();
  const { candidates, dropCandidate, moveCandidate } = useCandidateOrder(plan);
  const handlers = useRowHandlers(plan.id, moveCandidate);

  // Only vertical movement activates it, which leaves the back swipe to the stack.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-10, 10]).withTestId('candidate-drag'),
    [],
  );
  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(playHaptic, 'dragStart');
  }, [playHaptic]);

  const candidateCount = candidates.length;
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Candidate>) => (
      <CandidateRow
        candidate={item}
        index={index}
        handlers={handlers}
        {...getSegmentPosition(index, candidateCount)}
      />
    ),
    [handlers, candidateCount],
  );

  return (
    <ReorderableList
      {...SCREEN_LIST_PROPS}
      testID="candidate-list"
      data={candidates}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      // A dragged row must stay mounted however far the list auto-scrolls.
      windowSize={CAPS.candidates}
      // @ts-expect-error -- The list calls the builder API, but its `PanGesture` type resolves to the hook API of gesture handler 3.
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      animationDuration={isMotionReduced ? 0 : MOTION_DURATION_MS}
      onDragStart={handleDragStart}
      onReorder={({ from, to }) => {
        playHaptic('drop');
        dropCandidate(from, to);
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <Card>
          <Text variant="bodyStrong">What could you do in this time?</Text>
          <Text variant="detail" color="textSecondary">
            Add each job with its minutes and the points that it is worth to you. List more than
            fits: Hourful does the choosing.
          </Text>
        </Card>
      }
    />
  );
}
