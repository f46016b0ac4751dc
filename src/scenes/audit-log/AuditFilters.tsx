import {AUDIT_ACTIONS, type AuditFilter} from '@chalkmark/contract';
import {formatAuditAction} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Row} from 'components/Row';
import {Select} from 'components/Select';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilters({
  filter,
  onChange,
}: AuditFiltersProps): ReactElement {
  const {t, language} = useTranslation();
  const styles = useStyles(createStyles);
  const {gymnasts, apparatusById} = useProgram();
  const {data: passes = []} = usePasses();
  return (
    <Row canWrap>
      <Select
        label={t('terms.columns.gymnast')}
        isLabelHidden
        options={[
          {value: null, label: t('audit.allGymnasts')},
          ...gymnasts.map(gymnast => ({
            value: gymnast.id,
            label: formatGymnastLabel(t, gymnast),
            hint: gymnast.clubName,
          })),
        ]}
        value={filter.gymnastId ?? null}
        onChange={value => onChange({...filter, gymnastId: value ?? undefined})}
        style={styles.select}
      />
      <Select
        label={t('audit.judge')}
        isLabelHidden
        options={[
          {value: null, label: t('audit.allJudges')},
          ...passes
            .filter(pass => pass.role !== 'viewer')
            .map(pass => ({
              value: pass.id,
              label: formatPassLabel(t, pass),
              hint: apparatusById.get(pass.apparatusId ?? '')?.name,
            })),
        ]}
        value={filter.passId ?? null}
        onChange={value => onChange({...filter, passId: value ?? undefined})}
        style={styles.select}
      />
      <Select
        label={t('audit.action')}
        isLabelHidden
        options={[
          {value: null, label: t('audit.allActions')},
          ...AUDIT_ACTIONS.map(action => ({
            value: action,
            label: formatAuditAction(action, language),
          })),
        ]}
        value={filter.action ?? null}
        onChange={value => onChange({...filter, action: value ?? undefined})}
        style={styles.select}
      />
    </Row>
  );
}
