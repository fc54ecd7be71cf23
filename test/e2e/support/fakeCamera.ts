import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decode } from 'jpeg-js';
import playwrightConfig from '@/playwright.config';

const FRAME_SIZE = 480;
const WHITE = 255;
const NEUTRAL_CHROMA = 128;
const VIDEO_PATH = path.join(tmpdir(), `rallyset-camera-${process.pid}.y4m`);

const { launchOptions } = playwrightConfig.use;

/** Options for `test.use` that make Chromium's camera play the image of `showToCamera`. */
export const fakeCameraOptions = {
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
};

/** Writes a screenshot of `locator` as a one-frame greyscale video. Call it before the camera opens. */
export async function showToCamera(locator) {
  const { width, height, data } = decode(await locator.screenshot({ type: 'jpeg', quality: 100 }));
  const left = Math.floor((FRAME_SIZE - width) / 2);
  const top = Math.floor((FRAME_SIZE - height) / 2);

  const luma = Buffer.alloc(FRAME_SIZE * FRAME_SIZE, WHITE);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      luma[(top + y) * FRAME_SIZE + left + x] = data[(y * width + x) * 4];
    }
  }
  const header = Buffer.from(
    `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`
  );
  writeFileSync(
    VIDEO_PATH,
    Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)])
  );
}
