import { runOutbox } from '../../sync/runOutbox.js';
import { watchReplica } from '../../sync/watchReplica.js';

export const accountTasks = {
  app: [],
  account: [runOutbox, () => watchReplica('profiles'), () => watchReplica('addresses')],
};
