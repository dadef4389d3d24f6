import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import type { Candidate } from '../../services/model/records';
import { CardSegment, type SegmentPosition } from '../kit/Card';

import { layout } from '../kit/layout';
import { Touchable } from '../kit/Touchable';
import { DragHandle } from './DragHandle';
import { getJobLabel, JobSummary } from './JobSummary';

export interface CandidateRowHandlers {
  onEdit: (candidate: Candidate) => void;
  onMove: (candidate: Candidate, toIndex: number) => void;
  onDelete: (candidate: Candidate) => void;
  onOpenMenu: (candidate: Candidate, index: number, position: SegmentPosition) => void;
}

interface Props extends SegmentPosition {
  candidate: Candidate;
  index: number;
  handlers: CandidateRowHandlers;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  index,
  handlers,
  ...position
}: Props): ReactElement {
  const isDragged = useIsActive();

  const accessibilityActions = [
    ...(position.isFirst ? [] : [{ name: 'moveUp', label: 'Move up' }]),
    ...(position.isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    { name: 'delete', label: 'Delete' },
  ];

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'moveUp') handlers.onMove(candidate, index - 1);
    if (actionName === 'moveDown') handlers.onMove(candidate, index + 1);
    if (actionName === 'delete') handlers.onDelete(candidate);
  }

  return (
    <CardSegment {...position} isLifted={isDragged}>
      <View style={styles.row}>
        <Touchable
          label={getJobLabel(candidate)}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => handlers.onEdit(candidate)}
          style={[layout.fill, styles.row]}
        >
          <JobSummary job={candidate} />
        </Touchable>
        <DragHandle
          label={`Reorder ${candidate.name}`}
          onTap={() => handlers.onOpenMenu(candidate, index, position)}
        />
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
