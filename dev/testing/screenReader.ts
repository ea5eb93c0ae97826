/** Acts as a screen reader does. Queries by role and label skip whatever is hidden from one. */
import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {settleApp} from './app';

/** A double tap: the button's own `activate` action if it has one, and otherwise a press. */
export const activateButton = async (name: string | RegExp) => {
  const button = screen.getByRole('button', {name});
  if (button.props.accessibilityActions) {
    await fireEvent(button, 'accessibilityAction', {
      nativeEvent: {actionName: 'activate'},
    });
  } else {
    await fireEvent.press(button);
  }
  await settleApp();
};

export const getLastAnnouncement = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall?.[0];

/** The text of the element that the app last moved the focus to. */
export const getFocusedText = () =>
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[0].props
    .children;
