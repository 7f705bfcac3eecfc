import { formatRating } from '@crosscourt/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText, type AppTextProps } from '../AppText';

const COUNT_DURATION_MS = 700;

/** A rating that counts to its new value when `rating` changes. */
export function AnimatedRating({ rating, ...textProps }: AppTextProps & { rating: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(rating));
  const [shownRating, setShownRating] = useState(rating);

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) => setShownRating(value));
    const animation = Animated.timing(animatedValue, {
      toValue: rating,
      duration: isMotionReduced ? 0 : COUNT_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });

    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, rating, isMotionReduced]);

  return <AppText {...textProps}>{formatRating(shownRating)}</AppText>;
}
