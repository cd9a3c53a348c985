import {createRuntime} from './createRuntime';

/**
 * Call it once, when the bundle loads. The screens and the background task share the runtime,
 * because two would send the same outbox and overwrite each other's tokens.
 */
export const startRuntime = ({apiUrl, platformServices}) => {
  const runtime = createRuntime({apiUrl, platformServices});
  platformServices.backgroundTask.registerTask(
    runtime.sessionManager.synchroniseDevice,
  );
  return runtime;
};
