import type {Identity} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {IconTile} from 'components/IconTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatIdentityName} from 'scenes/shared/formatting/formatIdentityName';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface AccountCardProps {
  identity: Identity;
  onSignOut(): void;
}

export function AccountCard({
  identity,
  onSignOut,
}: AccountCardProps): ReactElement {
  const {t, formatDate} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card variant="accent" gap="lg">
      <View style={styles.accountRow}>
        <Row gap="md" style={styles.identity}>
          <IconTile icon={UserRound} />
          <Stack gap="none" isFlexible>
            <Text variant="subtitle" headingLevel={2}>
              {formatIdentityName(t, identity)}
            </Text>
            <Text variant="caption" tone="secondary">
              {identity.role === 'admin'
                ? identity.email
                : joinDetails(
                    t(`terms.roles.${identity.role}`),
                    ...identity.fields,
                  )}
            </Text>
          </Stack>
        </Row>
        <Button
          icon={LogOut}
          label={t('settings.signOut')}
          onPress={onSignOut}
        />
      </View>
      {identity.role === 'admin' && (
        <>
          <Divider />
          <Row gap="md">
            <IconTile icon={BadgeCheck} tone="success" />
            <Stack gap="none" isFlexible>
              <Text variant="strong">{identity.clubName}</Text>
              <Text variant="caption" tone="secondary">
                {t('settings.licence', {
                  date: formatDate(identity.licenceValidUntil),
                })}
              </Text>
            </Stack>
          </Row>
        </>
      )}
    </Card>
  );
}
