import Inbox from 'lucide-react-native/icons/inbox';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import {IconTile} from 'components/IconTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {IconComponent} from 'components/types';
import {useStyles, useTheme, type StatusTone} from 'theme';
import {createStyles} from './styles';

export interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: IconComponent;
  tone?: StatusTone;
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = Inbox,
  tone,
  primaryAction,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Stack gap="xs" style={styles.texts}>
        <Text
          variant={isPhone ? 'subtitle' : 'title'}
          headingLevel={2}
          align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(primaryAction || secondaryAction) && (
        <Row canWrap justify="center">
          {primaryAction && <Button variant="primary" {...primaryAction} />}
          {secondaryAction && <Button {...secondaryAction} />}
        </Row>
      )}
      {children}
    </View>
  );
}
