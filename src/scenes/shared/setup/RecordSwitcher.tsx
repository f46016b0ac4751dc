import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/ChipGroup';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useTheme} from 'theme';
import {useIsEditable} from './useIsEditable';

interface RecordSwitcherProps {
  label: string;
  records: readonly {id: string; name: string}[];
  value: string;
  onChange: (id: string) => void;
  addAction: {label: string; onPress: () => void};
}

/** Selects the round or team ranking that a scene shows, and offers to add one. */
export function RecordSwitcher({
  records,
  addAction,
  ...chipProps
}: RecordSwitcherProps): ReactElement {
  const {isPhone} = useTheme();
  const isEditable = useIsEditable();
  return (
    <Row>
      <Stack isFlexible>
        <ChipGroup
          isLabelHidden
          isScrollable
          options={toOptions(records)}
          {...chipProps}
        />
      </Stack>
      {isEditable &&
        (isPhone ? (
          <IconButton variant="secondary" icon={Plus} {...addAction} />
        ) : (
          <Button isCompact icon={Plus} {...addAction} />
        ))}
    </Row>
  );
}
