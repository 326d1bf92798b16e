/** Browser only: the camera as a stream, and QR codes read from its frames. */

const READ_INTERVAL_MS = 150;
/** Larger frames slow the decoder and read no better. */
const MAX_FRAME_WIDTH = 640;

export const openCamera = () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });

export const closeCamera = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

function grabFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || video.videoWidth === 0) {
    return null;
  }
  canvas.width = Math.min(video.videoWidth, MAX_FRAME_WIDTH);
  canvas.height = (video.videoHeight * canvas.width) / video.videoWidth;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Shows the camera in `video` and reads it until aborted. Rejects if it fails. */
export async function readCodes(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const { default: jsQR } = await import('jsqr');
  const stream = await openCamera();
  const canvas = document.createElement('canvas');
  try {
    if (!signal.aborted) {
      video.srcObject = stream;
    }
    while (!signal.aborted) {
      if (!stream.active) {
        throw new Error('The camera stopped');
      }
      const frame = grabFrame(video, canvas);
      const code = frame && jsQR(frame.data, frame.width, frame.height);
      if (code?.data) {
        onCode(code.data);
      }
      await new Promise(resolve => setTimeout(resolve, READ_INTERVAL_MS));
    }
  } finally {
    closeCamera(stream);
  }
}
