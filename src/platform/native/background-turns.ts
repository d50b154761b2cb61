import BackgroundFetch from 'react-native-background-fetch';
import type { Stop } from '../basics';

type Task = () => Promise<void>;

async function takeTurn(taskId: string, task: Task): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export function onBackgroundTurn(task: Task): Stop {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => void takeTurn(taskId, task),
    taskId => BackgroundFetch.finish(taskId),
  ).catch(() => {
    // The user has switched background refresh off. The app still syncs while it is open.
  });
  return () => void BackgroundFetch.stop();
}

/** Android runs this with no screen, after the app was closed or the phone restarted. */
export function registerHeadlessTurn(task: Task): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : takeTurn(taskId, task),
  );
}
