import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useServices} from '../../context/ServicesProvider';
import {spacing, TRANSITION_DURATION_MS} from '../../theme';
import {ProgressRing} from './ProgressRing';
import {DIAL_SIZE, SosDial} from './SosDial';

interface HoldButtonProps {
  onComplete: () => void;
}

const HOLD_DURATION_MS = 2000;

const FILL_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  // A ring that filled at once would tell the therapist to let go too early.
  reduceMotion: ReduceMotion.Never,
};

export const HoldButton = ({onComplete}: HoldButtonProps) => {
  const {t} = useTranslation('sos');
  const {haptics} = useServices();
  const progress = useSharedValue(0);
  const [isHolding, setIsHolding] = useState(false);

  const completeHold = (): void => {
    onComplete();
    haptics.playEffect('impact');
  };

  const holdGesture = useLongPressGesture({
    testID: 'sos-hold',
    minDuration: HOLD_DURATION_MS,
    maxDistance: DIAL_SIZE,
    runOnJS: true,
    onBegin: () => {
      setIsHolding(true);
      haptics.playEffect('selection');
      progress.set(withTiming(1, FILL_ANIMATION));
    },
    onActivate: () => completeHold(),
    onFinalize: () => {
      setIsHolding(false);
      progress.set(withTiming(0, {duration: TRANSITION_DURATION_MS}));
    },
  });
  // Claims the movement of an unsteady finger, which would otherwise drag the sheet and end the hold.
  const panGesture = usePanGesture({minDistance: 1});
  const gesture = useSimultaneousGestures(holdGesture, panGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.button}>
        {/* The instruction to hold does not apply to a screen reader. */}
        <View aria-hidden>
          <SosDial
            title={t('name')}
            caption={t(isHolding ? 'hold.holding' : 'hold.idle')}>
            <ProgressRing progress={progress} />
          </SosDial>
        </View>
        <View
          accessible
          role="button"
          aria-label={t('hold.label')}
          accessibilityHint={t('hold.hint')}
          // A screen reader's double tap replaces the hold: an action on Android, a tap on iOS.
          accessibilityActions={[{name: 'activate', label: t('hold.label')}]}
          onAccessibilityAction={completeHold}
          onAccessibilityTap={completeHold}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'center', marginTop: spacing.sm},
});
