import type { AppDriver } from '../support/app-driver';
import { TRANSCRIPT } from '../support/sample-posts';
import type { Scenes } from './scene';

type StubResponse = Parameters<AppDriver['stubRoute']>[1];

const RECORDING = {
  id: 'recording',
  fileUri: 'blob:evicted',
  durationMs: 42_000,
  createdAt: new Date().toISOString(),
  waveform: [],
};

async function openRecording(app: AppDriver, skippedSeconds: number) {
  await app.openRoute('/');
  await app.startRecording();
  // The browser's recorder measures its duration with Date.now.
  await app.page.evaluate((offsetMs) => {
    const getNow = Date.now;
    Date.now = () => getNow() + offsetMs;
  }, skippedSeconds * 1000);
  await app.page.getByRole('timer').filter({ hasNotText: /^0:0/ }).waitFor();
}

async function openReview(app: AppDriver) {
  await openRecording(app, 40);
  await app.tapButton('Stop');
  await app.expectText('Got it.');
}

async function submitRecording(
  app: AppDriver,
  transcription: StubResponse,
  generation: StubResponse = 'pending',
) {
  await app.stubRoute('transcribe', transcription);
  await app.stubRoute('generate', generation);
  await openReview(app);
  await app.tapButton('Use recording');
}

export const recordScenes: Scenes = {
  'record-idle': async (app) => {
    await app.openRoute('/');
    await app.expectText('Tap to record');
  },
  'record-recording': (app) => openRecording(app, 40),
  'record-paused': async (app) => {
    await openRecording(app, 40);
    await app.tapButton('Pause');
    await app.expectText('Paused');
  },
  'record-last-30-seconds': async (app) => {
    await openRecording(app, 268);
    await app.expectText('Time to wrap up');
  },
  'record-too-short': async (app) => {
    await app.page.clock.setFixedTime(Date.now());
    await app.openRoute('/');
    await app.tapButton('Tap to record');
    await app.tapButton('Stop');
    await app.expectText('That was too short');
  },
  'record-review': openReview,
  'record-offline': async (app) => {
    await openReview(app);
    await app.page.context().setOffline(true);
    await app.tapButton('Use recording');
    await app.expectText("You're offline");
  },
  'record-microphone-denied': async (app) => {
    await app.page.context().clearPermissions();
    await app.page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
    });
    await app.openRoute('/');
    await app.tapButton('Tap to record');
    await app.expectText('The microphone is off');
  },
  'record-silence': async (app) => {
    await submitRecording(app, { text: '' });
    await app.expectText("We couldn't hear anything");
  },
  'record-transcript-waiting': async (app) => {
    const pending = { ...RECORDING, state: 'transcribed', transcript: TRANSCRIPT };
    await app.openRoute('/', { slices: { recording: { pending } } });
    await app.expectText('Write post');
  },
  'record-file-evicted': async (app) => {
    const pending = { ...RECORDING, state: 'recorded' };
    await app.openRoute('/', { slices: { recording: { pending } } });
    await app.expectText('Your phone cleared');
  },
  'processing-transcribing': async (app) => {
    await submitRecording(app, 'pending');
    await app.expectText('Transcribing…');
  },
  'processing-writing': async (app) => {
    await submitRecording(app, { text: TRANSCRIPT });
    await app.expectText('What we heard');
  },
  'processing-transcription-failure': async (app) => {
    await submitRecording(app, 500);
    await app.expectText('Your recording is still on this phone');
  },
  'processing-generation-failure': async (app) => {
    await submitRecording(app, { text: TRANSCRIPT }, 500);
    await app.expectText('What you said is saved');
  },
  'processing-timeout': async (app) => {
    await submitRecording(app, 504);
    await app.expectText('That took too long');
  },
};
