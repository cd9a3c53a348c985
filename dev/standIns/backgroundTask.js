import {getControls} from '../preview/controls';
import {subscribeToWindow} from './subscribeToWindow';

/** The task runs only when the control panel asks for it. */
export const backgroundTask = {
  async registerTask(runTask) {
    subscribeToWindow(['kitproof:backgroundRun'], () =>
      Promise.allSettled([runTask()]),
    );
  },
  async requestEarlyRun() {},
  getAvailability: async () => getControls().backgroundTask,
};
