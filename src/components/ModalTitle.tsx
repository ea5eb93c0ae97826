import {type ComponentRef, useEffect, useRef} from 'react';
import {AccessibilityInfo, type Text} from 'react-native';

import {TRANSITION_DURATION_MS} from '../theme';
import {AppText, type AppTextProps} from './AppText';

// A screen reader cannot focus a view that is still off screen, and a sheet measures before it moves.
const FOCUS_DELAY_MS = 2 * TRANSITION_DURATION_MS;

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears. */
export const ModalTitle = (props: AppTextProps) => {
  const textRef = useRef<ComponentRef<typeof Text>>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (textRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return <AppText ref={textRef} role="heading" {...props} />;
};
