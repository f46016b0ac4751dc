import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Field, type FieldProps} from 'components/Field';
import {IconButton} from 'components/IconButton';
import {LiveRegion} from 'components/LiveRegion';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  ...fieldProps
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {label} = fieldProps;
  const valueText = String(value);
  return (
    <Field {...fieldProps}>
      <Row role="group" aria-label={label} style={styles.track}>
        <IconButton
          icon={Minus}
          variant="secondary"
          label={t('common.stepper.decrease', {label})}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - 1))}
        />
        <LiveRegion announcement={valueText} style={styles.value}>
          <Text variant="subtitle" align="center" isNumeric>
            {valueText}
          </Text>
        </LiveRegion>
        <IconButton
          icon={Plus}
          variant="secondary"
          label={t('common.stepper.increase', {label})}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + 1))}
        />
      </Row>
    </Field>
  );
}
