import Sound from 'react-native-sound';
import { createSystemNoisePlayer } from '../../src/platform/createSystemNoisePlayer';
import NativeAudioRoute from '../../src/platform/specs/NativeAudioRoute';

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(function createSound(_fileName, _directory, finishLoading) {
      this.finishLoading = finishLoading;
      this.setNumberOfLoops = jest.fn().mockReturnThis();
      this.play = jest.fn();
      this.release = jest.fn();
    }),
    { setCategory: jest.fn(), setActive: jest.fn() },
  ),
);

jest.mock('../../src/platform/specs/NativeAudioRoute', () => ({
  onOutputDisconnect: jest.fn(),
  startObserving: jest.fn(),
}));

let noisePlayer;

beforeEach(() => {
  noisePlayer = createSystemNoisePlayer();
});

function startLoading(loop) {
  const result = noisePlayer.play(loop);
  return { result, sound: Sound.mock.instances.at(-1) };
}

test('plays a loop without end in the playback category', () => {
  const { sound } = startLoading('rain');

  sound.finishLoading(null);

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', false);
  expect(sound.setNumberOfLoops).toHaveBeenCalledWith(-1);
  expect(sound.play).toHaveBeenCalled();
});

test('stop releases the player', () => {
  const { sound } = startLoading('rain');
  sound.finishLoading(null);

  noisePlayer.stop();

  expect(sound.release).toHaveBeenCalled();
});

test('releases the player when headphones disconnect', () => {
  const { sound } = startLoading('rain');
  sound.finishLoading(null);
  const [emitDisconnect] = NativeAudioRoute.onOutputDisconnect.mock.lastCall;

  emitDisconnect();

  expect(sound.release).toHaveBeenCalled();
});

test('a loop that is stopped while it loads never plays', () => {
  const { sound } = startLoading('rain');

  noisePlayer.stop();
  sound.finishLoading(null);

  expect(sound.play).not.toHaveBeenCalled();
});

test('rejects when the file cannot be loaded', async () => {
  const { result, sound } = startLoading('rain');

  sound.finishLoading(new Error('missing file'));

  await expect(result).rejects.toThrow('missing file');
});
