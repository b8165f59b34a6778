export function setAirplaneMode(page, isOn) {
  return page.context().setOffline(isOn);
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export const sendToBackground = page => setVisibility(page, 'hidden');

export const bringToForeground = page => setVisibility(page, 'visible');

/** Lists the arguments of each call that the app made to a device stand-in. */
export async function listDeviceCalls(page, name) {
  const calls = await page.evaluate(() => window.meguriDeviceCalls ?? []);
  return calls.filter(call => call.name === name).map(call => call.args);
}
