import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface DisclosureProps {
  title: string;
  summary?: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** Hides advanced settings until they are requested. */
export function Disclosure({
  title,
  summary,
  isInitiallyExpanded = false,
  children,
}: DisclosureProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Stack>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <Stack gap="none" isFlexible>
          <Text variant="strong">{title}</Text>
          {summary ? (
            <Text variant="caption" tone="secondary">
              {summary}
            </Text>
          ) : null}
        </Stack>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondary" />
      </Touchable>
      {isExpanded && children}
    </Stack>
  );
}
