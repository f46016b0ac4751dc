import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {Row} from 'components/Row';

export interface ChipContainerProps extends FieldProps {
  /** Keeps the chips on one line that scrolls horizontally. By default they wrap. */
  isScrollable?: boolean;
}

export function ChipContainer({
  role,
  isScrollable = false,
  children,
  ...fieldProps
}: PropsWithChildren<
  ChipContainerProps & {role: 'group' | 'radiogroup'}
>): ReactElement {
  const chips = (
    <Row role={role} aria-label={fieldProps.label} canWrap={!isScrollable}>
      {children}
    </Row>
  );
  return (
    <Field {...fieldProps}>
      {isScrollable ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}
