import pLimit from 'p-limit';

const JPEG_QUALITY = 0.8;
const FRAME_AT_SECONDS = 0.01;
const fewAtOnce = pLimit(2);

function next(video: HTMLVideoElement, event: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.addEventListener('error', reject, { once: true });
  });
}

/** The server has no video decoder, so it borrows the browser's. */
export const drawFrame = (videoUrl: string) =>
  fewAtOnce(async () => {
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
    try {
      video.src = videoUrl;
      await next(video, 'loadeddata');
      // Only a finished seek promises that a frame is ready to draw.
      video.currentTime = FRAME_AT_SECONDS;
      await next(video, 'seeked');
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')!.drawImage(video, 0, 0);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      return new Uint8Array(await jpeg.arrayBuffer());
    } catch {
      return null;
    } finally {
      video.removeAttribute('src');
      video.load();
    }
  });
