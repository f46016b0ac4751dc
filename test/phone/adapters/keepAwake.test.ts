import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createKeepAwake} from 'platform/native/keepAwake';

test('the screen stays awake until the last scene releases it', () => {
  const keepScreenAwake = createKeepAwake();
  const releaseConsole = keepScreenAwake();
  const releaseMarkEntry = keepScreenAwake();
  expect(activateKeepAwake).toHaveBeenCalled();

  releaseMarkEntry();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseConsole();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('a repeated release does not cancel the request of another scene', () => {
  const keepScreenAwake = createKeepAwake();
  keepScreenAwake();
  const release = keepScreenAwake();

  release();
  release();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
