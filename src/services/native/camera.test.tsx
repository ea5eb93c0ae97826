import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera as CameraView} from 'react-native-camera-kit';

import {camera} from './camera';

jest.mock('react-native-camera-kit', () => ({
  Camera: jest.fn(() => null),
  CameraType: {Front: 'front', Back: 'back'},
}));

const renderViewfinder = async (facing = 'front') => {
  const ref = createRef();
  const onError = jest.fn();
  await render(
    <camera.Viewfinder ref={ref} facing={facing} onError={onError} />,
  );
  const [viewProps] = CameraView.mock.lastCall;
  return {viewfinder: ref.current, viewProps, onError};
};

test.each(['front', 'back'])('the %s camera can be selected', async facing => {
  const {viewProps} = await renderViewfinder(facing);

  expect(viewProps.cameraType).toBe(facing);
});

test('a capture returns the URI of its file', async () => {
  const {viewfinder, viewProps} = await renderViewfinder();
  viewProps.ref.current = {capture: async () => ({uri: 'file:///capture.jpg'})};

  expect(await viewfinder.capturePhoto()).toBe('file:///capture.jpg');
});

test('a capture before the view has loaded is rejected', async () => {
  const {viewfinder} = await renderViewfinder();

  await expect(viewfinder.capturePhoto()).rejects.toThrow('mounted camera');
});

test('a capture that never settles times out', async () => {
  const {viewfinder, viewProps} = await renderViewfinder();
  viewProps.ref.current = {capture: () => new Promise(() => {})};

  const capture = viewfinder.capturePhoto();
  jest.advanceTimersByTime(10_000);

  await expect(capture).rejects.toThrow('timed out');
});

test('missing hardware is reported', async () => {
  const {viewProps, onError} = await renderViewfinder();

  viewProps.onError({nativeEvent: {errorMessage: 'No available camera'}});

  expect(onError).toHaveBeenCalled();
});
