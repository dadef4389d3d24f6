import { useDeferredValue, useMemo, useState } from 'react';

import type { CatalogJob } from '../services/model/records';
import { createJobSearch } from '../services/model/search';

interface JobSearch {
  query: string;
  setQuery: (query: string) => void;
  matches: CatalogJob[];
}

/** The field updates first and the list follows, so that typing never waits for rows. */
export function useJobSearch(jobs: CatalogJob[]): JobSearch {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const searchJobs = useMemo(() => createJobSearch(jobs), [jobs]);
  const matches = useMemo(
    () => (deferredQuery === '' ? jobs : searchJobs(deferredQuery)),
    [jobs, searchJobs, deferredQuery],
  );
  return { query, setQuery, matches };
}
