import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { tap, wait } from './support';

// These prove that the suite notices what would crash a phone's UI thread.

const plainDouble = (value) => 2 * value;

function double(value) {
  'worklet';
  return 2 * value;
}

beforeEach(() => render(createElement(Animated.View)));

test('a worklet may call a worklet, and hand a plain function back', async () => {
  const hear = jest.fn();
  scheduleOnUI(() => scheduleOnRN(hear, double(2)));
  await wait();
  expect(hear).toHaveBeenCalledWith(4);
});

test('a worklet that calls a plain function fails', async () => {
  scheduleOnUI(() => plainDouble(2));
  await expect(wait()).rejects.toThrow('A worklet called plainDouble, which is not a worklet');
});

test('an animated style that calls a plain function fails', () => {
  function Box() {
    return createElement(Animated.View, { style: useAnimatedStyle(() => ({ width: plainDouble(2) })) });
  }
  expect(() => render(createElement(Box))).toThrow('which is not a worklet');
});

test('a gesture’s handler that calls a plain function fails', async () => {
  const gesture = Gesture.Tap().onEnd(() => plainDouble(2));
  const detector = createElement(GestureDetector, { gesture }, createElement(Animated.View, { testID: 'box' }));
  render(createElement(GestureHandlerRootView, null, detector));
  await expect(tap('box')).rejects.toThrow('A worklet called plainDouble');
});

test('a worklet that captures an instance of a class fails', () => {
  const camera = new (class Camera {})();
  expect(() => scheduleOnUI(() => camera)).toThrow('A worklet captured an instance of Camera');
});
