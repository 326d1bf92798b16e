/* eslint-env browser */

/** Puts a canvas where the page's camera would be. */
export async function fitCamera(page) {
  await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 640,
      height: 480,
    });
    const camera = { allowed: true, picture: undefined };
    // A canvas sends a frame only when it is drawn on.
    setInterval(() => {
      const context = canvas.getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      if (camera.picture) {
        context.drawImage(camera.picture, 170, 90, 300, 300);
      }
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => {
      if (!camera.allowed) {
        throw new DOMException('Refused', 'NotAllowedError');
      }
      return canvas.captureStream();
    };
    window.fakeCamera = camera;
  });
  return {
    show: png =>
      page.evaluate(async bytes => {
        const file = new Blob([Uint8Array.from(bytes)]);
        window.fakeCamera.picture = await createImageBitmap(file);
      }, Array.from(png)),
    deny: () =>
      page.evaluate(() => {
        window.fakeCamera.allowed = false;
      }),
  };
}
