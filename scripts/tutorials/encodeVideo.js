import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { promisify } from 'node:util';

import { FRAMES_PER_SECOND } from './format';

const runProgram = promisify(execFile);

/** Writes a playlist for ffmpeg's concat demuxer, and returns the arguments that read it. */
async function createInput(frames, playlistPath) {
  // The demuxer ignores the duration of the last image, so that image is listed twice.
  const lines = [...frames, frames.at(-1)].map(
    ({ imagePath, milliseconds }) =>
      `file '${imagePath}'\noption framerate ${FRAMES_PER_SECOND}\nduration ${milliseconds / 1000}\n`,
  );
  await fs.writeFile(playlistPath, lines.join(''));
  return ['-f', 'concat', '-safe', '0', '-i', playlistPath];
}

async function readDuration(videoPath) {
  const options = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0'];
  return Number((await runProgram('ffprobe', [...options, videoPath])).stdout);
}

/** Stacks captionFrames above screenFrames, as a silent H.264 video. */
export async function encodeVideo({ screenFrames, captionFrames, durationSec, videoPath }) {
  const convert = `scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAMES_PER_SECOND}`;
  await runProgram('ffmpeg', [
    ...['-v', 'error'],
    ...(await createInput(captionFrames, `${videoPath}.captions.txt`)),
    ...(await createInput(screenFrames, `${videoPath}.screens.txt`)),
    ...['-filter_complex', `[0]${convert}[caption];[1]${convert}[screen];[caption][screen]vstack`],
    ...[
      '-t',
      String(durationSec),
      '-c:v',
      'libx264',
      '-preset',
      'veryfast',
      '-crf',
      '23',
      '-g',
      '100',
    ],
    ...['-profile:v', 'main', '-level', '4.0', '-movflags', '+faststart'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    videoPath,
  ]);

  const encodedDuration = await readDuration(videoPath);
  if (encodedDuration !== durationSec) {
    throw new Error(`${videoPath} lasts ${encodedDuration} s, expected ${durationSec} s`);
  }
}
