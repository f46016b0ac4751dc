import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {NumberTile} from 'components/NumberTile';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {formatPassLabel} from 'scenes/shared/formatPassLabel';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {FieldAssignment} from './usePanelsViewModel';

interface FieldTileProps {
  assignment: FieldAssignment;
  onPress: () => void;
}

export function FieldTile({
  assignment: {field, passes, isUnassigned},
  onPress,
}: FieldTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isEditable = useIsEditable();
  const passLabels = passes.map(pass => formatPassLabel(t, pass)).join(', ');
  const warning =
    isUnassigned &&
    t(passes.length > 0 ? 'panels.partlyAssigned' : 'panels.unassigned');
  return (
    <Touchable
      aria-label={compact([field, passLabels, warning]).join(', ')}
      isDisabled={!isEditable}
      onPress={onPress}
      style={styles.field}>
      <NumberTile value={field} tone={isUnassigned ? undefined : 'success'} />
      <Stack gap="none" isFlexible>
        {passLabels ? (
          <Text variant="label" numberOfLines={3}>
            {passLabels}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="caption" tone={passLabels ? 'warning' : 'secondary'}>
            {warning}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}
