import {buildSignInLink, type IssuedPass} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {CodeDisplay} from 'components/CodeDisplay';
import {QrCode} from 'components/QrCode';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles} from 'theme';
import {formatPassRights, formatValidDays} from '../formatPass';
import {createStyles} from './styles';

const QR_CODE_SIZE = 148;

export function PasswordCard({
  pass,
  serverUrl,
}: {
  pass: IssuedPass;
  serverUrl: string;
}): ReactElement {
  const translator = useTranslation();
  const {t} = translator;
  const styles = useStyles(createStyles);
  const {copyText} = useDevice();
  const program = useProgram();
  const {code} = program.competition;
  const {password} = pass;
  const label = formatPassLabel(t, pass);
  return (
    <Card role="group" aria-label={label}>
      <Row canWrap gap="lg" justify="center">
        <Stack style={styles.credentials}>
          <Stack gap="none">
            <Text variant="subtitle" headingLevel={3}>
              {label}
            </Text>
            <Text variant="caption" tone="secondary">
              {joinDetails(
                program.apparatusById.get(pass.apparatusId ?? '')?.name,
                formatPassRights(t, program, pass),
                formatValidDays(translator, pass.validDays),
              )}
            </Text>
          </Stack>
          <Row key={pass.id} canWrap align="stretch">
            <View style={styles.code}>
              <CodeDisplay
                label={t('competitions.code')}
                code={code}
                onCopy={copyText}
              />
            </View>
            <View style={styles.password}>
              <CodeDisplay
                label={t('passes.passwords.password')}
                code={password}
                onCopy={copyText}
              />
            </View>
          </Row>
        </Stack>
        <QrCode
          label={t('passes.passwords.qrCode', {label})}
          value={buildSignInLink(serverUrl, {code, password})}
          size={QR_CODE_SIZE}
        />
      </Row>
    </Card>
  );
}
