import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {useSceneLinks} from '../../useSceneLinks';
import {createStyles} from './styles';

/** The competition menu holds the links that a phone has no room for. */
const PHONE_LINK_COUNT = 2;

export function DashboardLinks(): ReactElement {
  const {t} = useTranslation();
  const {isPhone, isWide} = useTheme();
  const styles = useStyles(createStyles);
  const buttons = useSceneLinks([
    'PaperEntry',
    'Rankings',
    'AuditLog',
    'JudgeReport',
  ]).map(({scene, ...link}) => (
    <Button key={scene} isCompact style={styles.link} {...link} />
  ));
  return isWide ? (
    <Section title={t('competitions.tabs.progress')} actions={buttons} />
  ) : (
    <Row canWrap>{isPhone ? buttons.slice(0, PHONE_LINK_COUNT) : buttons}</Row>
  );
}
