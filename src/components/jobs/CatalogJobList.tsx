import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { CatalogJob } from '../../services/model/records';
import { getSegmentPosition } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { renderKeyboardScrollView, FLOATING_BUTTON_LIST_PROPS } from '../shell/ScrollContent';
import { CatalogJobRow } from './CatalogJobRow';

interface Props {
  jobs: CatalogJob[];
  onPressJob: (jobId: string) => void;
  /** Makes the rows checkboxes. */
  selectedIds?: readonly string[];
}

/** The search results of the Catalog and of the Catalog picker. */
export const CatalogJobList = memo(function CatalogJobList({
  jobs,
  onPressJob,
  selectedIds,
}: Props): ReactElement {
  return (
    <FlatList
      {...FLOATING_BUTTON_LIST_PROPS}
      data={jobs}
      // Keys by index let a new query update the mounted rows instead of replacing them.
      keyExtractor={(_job, index) => String(index)}
      renderItem={({ item, index }) => (
        <CatalogJobRow
          job={item}
          onPress={onPressJob}
          isSelected={selectedIds?.includes(item.id)}
          {...getSegmentPosition(index, jobs.length)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No matching jobs"
          message="Try fewer words, or check the spelling."
        />
      }
      renderScrollComponent={renderKeyboardScrollView}
    />
  );
});
