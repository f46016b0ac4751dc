import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {IconTile} from 'components/IconTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

const FEATURES = [
  {name: 'marks', icon: ShieldCheck},
  {name: 'rankings', icon: Trophy},
  {name: 'results', icon: ClipboardCheck},
] as const;

export function Introduction(): ReactElement {
  const {t} = useTranslation();
  const {isPhone, isWide} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="xl" style={styles.column}>
      <Stack gap="xs">
        <Text variant="overline" tone="accent">
          {t('signIn.overline')}
        </Text>
        <Text variant={isPhone ? 'title' : 'display'} headingLevel={1}>
          {t('signIn.headline')}
        </Text>
      </Stack>
      {isWide &&
        FEATURES.map(({name, icon}) => (
          <Row key={name} gap="lg">
            <IconTile icon={icon} />
            <Stack gap="none" isFlexible>
              <Text variant="subtitle">
                {t(`signIn.features.${name}.title`)}
              </Text>
              <Text tone="secondary">
                {t(`signIn.features.${name}.message`)}
              </Text>
            </Stack>
          </Row>
        ))}
    </Stack>
  );
}
