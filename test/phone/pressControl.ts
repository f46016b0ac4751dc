import {fireEvent, waitFor} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

/** Presses `control` once no TapGuard covers it. */
export async function pressControl(control) {
  await waitFor(() => {
    for (let element = control; element; element = element.parent) {
      expect(StyleSheet.flatten(element.props.style)?.pointerEvents).not.toBe(
        'box-only',
      );
    }
  });
  fireEvent.press(control);
}
