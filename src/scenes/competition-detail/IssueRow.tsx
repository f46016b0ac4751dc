import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';

const ICONS = {
  danger: CircleX,
  warning: TriangleAlert,
  info: Info,
  success: CircleCheck,
};

export interface Issue {
  tone: keyof typeof ICONS;
  title: string;
  description: string;
  /** The names of what is affected. */
  subjects?: string[];
  /** Opens the screen on which the issue is fixed. */
  onPress?: () => void;
}

/** One finding of the check before a status change. */
export function IssueRow({
  tone,
  title,
  description,
  subjects,
  onPress,
}: Issue): ReactElement {
  return (
    <ListRow
      tone={tone}
      leading={<Icon icon={ICONS[tone]} tone={tone} />}
      title={title}
      subtitle={description}
      onPress={onPress}>
      {subjects && (
        <Text variant="label" tone="neutral" numberOfLines={6}>
          {subjects.join(', ')}
        </Text>
      )}
    </ListRow>
  );
}
