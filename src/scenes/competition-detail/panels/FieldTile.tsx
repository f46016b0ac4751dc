import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {NumberTile} from 'components/NumberTile';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {useStyles} from 'theme';
import {removeApparatusPrefix} from '../passLabels';
import {createStyles} from './styles';
import type {FieldAssignment} from './usePanelsViewModel';

interface FieldTileProps {
  apparatusName: string;
  assignment: FieldAssignment;
  onPress: () => void;
}

export function FieldTile({
  apparatusName,
  assignment: {field, passes, isUnassigned},
  onPress,
}: FieldTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isEditable = useIsEditable();
  const passLabels = passes
    .map(pass => removeApparatusPrefix(apparatusName, formatPassLabel(t, pass)))

    // The tile already shows the field.
    .map(label => (label === field ? t('terms.roles.judge') : label))
    .join(', ');
  const warning =
    isUnassigned &&
    t(passes.length > 0 ? 'panels.partlyAssigned' : 'panels.unassigned');
  const content = (
    <>
      <NumberTile value={field} tone={isUnassigned ? undefined : 'success'} />
      <View style={styles.fieldTexts}>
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
      </View>
    </>
  );
  return isEditable ? (
    <Touchable
      aria-label={compact([field, passLabels, warning]).join(', ')}
      onPress={onPress}
      style={styles.field}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.field}>{content}</View>
  );
}
