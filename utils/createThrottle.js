/**
 * `schedule` runs the async `task` at once. Calls made while it runs, or within
 * `intervalMs` of its end, are merged into one more run.
 */
export default function createThrottle(task, intervalMs) {
  let timer;
  let isBlocked = false;
  let isQueued = false;

  async function schedule() {
    isQueued = isBlocked;
    if (isBlocked) return;
    isBlocked = true;
    await task();
    timer = setTimeout(() => {
      isBlocked = false;
      if (isQueued) schedule();
    }, intervalMs);
  }

  function cancel() {
    clearTimeout(timer);
    isBlocked = false;
    isQueued = false;
  }

  return { schedule, cancel };
}
