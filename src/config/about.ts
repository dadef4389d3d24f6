import appJson from '../../app.json';

export const APP_VERSION = appJson.expo.version;

export const SCOPE_STATEMENT =
  'Hourful picks a mix of jobs, not a timeline. Points and minutes are your own estimates, not ' +
  'money or guarantees. It knows nothing of deadlines, dependencies or setup time, and collects ' +
  'no data.';

export const REPORT_SCOPE_LINE =
  'A mix of jobs, not a timeline. Points and minutes are the planner’s own estimates, not money ' +
  'or guarantees.';

export const SELECTION_RULE =
  'Of all the batches that fit your budget and include your must-dos, Hourful picks the one with ' +
  'the most points. If several tie, it picks the one that takes the fewest minutes. If they still ' +
  'tie, it favours jobs higher in your list.';
