import QRCode from 'qrcode';

/**
 * Runs in the page. Replaces the camera hardware with a canvas, so that the app's
 * own video element and QR decoder read whatever image a test holds up.
 */
export function installVirtualCamera() {
  const tracks = [];
  let image = null;

  function startStream() {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 480,
      height: 640,
    });
    const context = canvas.getContext('2d');
    const stream = canvas.captureStream();
    const [track] = stream.getTracks();
    const timer = setInterval(() => {
      if (track.readyState === 'ended') clearInterval(timer);
      context.fillStyle = '#77747f';
      context.fillRect(0, 0, canvas.width, canvas.height);
      if (image) context.drawImage(image, 120, 160, 240, 240);
    }, 100);
    tracks.push(track);
    return stream;
  }

  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'granted') {
      throw new DOMException('Permission denied', 'NotAllowedError');
    }
    return startStream();
  };
  window.virtualCamera = {
    isOn: () => tracks.some(track => track.readyState === 'live'),
    async setImage(dataUrl) {
      image =
        dataUrl &&
        (await createImageBitmap(await (await fetch(dataUrl)).blob()));
    },
  };
}

function setImage(page, png) {
  const dataUrl = png && `data:image/png;base64,${png.toString('base64')}`;
  return page.evaluate(url => window.virtualCamera.setImage(url), dataUrl);
}

/** Holds a QR code of `text` in front of the page's camera. */
export async function showCode(page, text) {
  await setImage(page, await QRCode.toBuffer(text, { width: 240 }));
}

/** Holds the pixels that another phone drew in front of the page's camera. */
export async function showElement(page, locator) {
  await setImage(page, await locator.screenshot());
}

export function hideCode(page) {
  return setImage(page, null);
}

export function isCameraOn(page) {
  return page.evaluate(() => window.virtualCamera.isOn());
}
