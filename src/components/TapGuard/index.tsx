import {useEffect, useState, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {useStyles} from 'theme';
import {createStyles} from './styles';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores touches just after it mounts, so that a tap aimed at the previous content cannot press one of `children`. */
export function TapGuard({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsBlocking(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return <View {...viewProps} style={[style, isBlocking && styles.blocking]} />;
}
