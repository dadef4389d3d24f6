import { createJobSearch } from '../../../src/services/model/search';
import { createJob } from '../../support/builders';

test.each([
  ['CAFE', { name: 'Café run' }],
  ['café', { name: 'Cafe run' }],
  ['run caf', { name: 'Café run' }],
  ['strasse', { name: 'Straße fegen' }],
  ['lodz', { name: 'Łódź trip' }],
  ["dad's", { name: 'Dad’s car' }],
  ['レポート', { name: '週次レポート' }],
  ['(draft', { name: 'Post (draft)' }],
  ['market', { note: 'At the market' }],
])('%j finds %j', (query, fields) => {
  const job = createJob(fields);

  expect(createJobSearch([createJob({ name: 'Other' }), job])(query)).toEqual([job]);
});
