import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Platform, View, type ViewProps} from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** The text of `children`. iOS has no live regions, so it is announced explicitly there. */
  announcement: string | undefined;
}

/** Makes screen readers speak its content when that changes. */
export function LiveRegion({
  announcement,
  role = 'status',
  ...viewProps
}: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
  return (
    <View
      role={role}
      aria-live={role === 'alert' ? 'assertive' : 'polite'}
      {...viewProps}
    />
  );
}
