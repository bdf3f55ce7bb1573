import Sound from 'react-native-sound';
import { systemNoisePlayer } from '../../src/platform/systemNoisePlayer';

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

function startLoading(loop) {
  const result = systemNoisePlayer.play(loop);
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

  systemNoisePlayer.stop();

  expect(sound.release).toHaveBeenCalled();
});

test('a loop that is stopped while it loads never plays', () => {
  const { sound } = startLoading('rain');

  systemNoisePlayer.stop();
  sound.finishLoading(null);

  expect(sound.play).not.toHaveBeenCalled();
});

test('rejects when the file cannot be loaded', async () => {
  const { result, sound } = startLoading('rain');

  sound.finishLoading(new Error('missing file'));

  await expect(result).rejects.toThrow('missing file');
});
