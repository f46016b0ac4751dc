import type {ReactElement, ReactNode} from 'react';
import {ActionMenu, type MenuAction} from 'components/ActionMenu';
import {Button, type ButtonProps} from 'components/Button';
import {Card, type CardProps} from 'components/Card';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import {useIsEditable} from './useIsEditable';

interface SetupCardProps {
  title: string;
  subtitle?: string;
  variant?: CardProps['variant'];
  buttons?: readonly ButtonProps[];
  menuActions?: readonly MenuAction[];
  children?: ReactNode;
}

/** One apparatus, category, round, squad or team. Its actions are hidden once the competition is closed. */
export function SetupCard({
  title,
  subtitle,
  variant,
  buttons = [],
  menuActions = [],
  children,
}: SetupCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const isEditable = useIsEditable();
  return (
    <Card
      role="group"
      aria-label={title}
      variant={variant}
      padding="lg"
      style={variant !== 'accent' && styles.card}>
      <Row align="flex-start">
        <Stack gap="none" isFlexible>
          <Text variant="subtitle" headingLevel={variant === 'accent' ? 2 : 3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {isEditable && menuActions.length > 0 && (
          <ActionMenu title={title} actions={menuActions} />
        )}
      </Row>
      {children}
      {isEditable && buttons.length > 0 && (
        <Row canWrap style={styles.buttons}>
          {buttons.map(button => (
            <Button
              key={button.label}
              isCompact
              style={styles.button}
              {...button}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
