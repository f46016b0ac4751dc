import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

interface SectionProps {
  title: string;
  description?: string;
  /** Compact buttons. They wrap below the title when they do not fit beside it. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  description,
  actions,
  children,
}: SectionProps): ReactElement {
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Stack>
      <Row canWrap>
        <View
          style={[
            styles.titles,
            Boolean(description) && styles.withDescription,
          ]}>
          <Text variant={isPhone ? 'subtitle' : 'title'} headingLevel={2}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          ) : null}
        </View>
        {actions ? <Row canWrap>{actions}</Row> : null}
      </Row>
      {children}
    </Stack>
  );
}
