import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {LiveRegion} from 'components/LiveRegion';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';

const FEEDBACK_DURATION_MS = 3000;
const MAX_LARGE_CODE_LENGTH = 8;

interface CodeDisplayProps {
  label: string;
  code: string;
  /** Writes `code` to the clipboard. The component reports success or failure itself. */
  onCopy: (code: string) => void | Promise<void>;
}

export function CodeDisplay({
  label,
  code,
  onCopy,
}: CodeDisplayProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [result, setResult] = useState<'copied' | 'copyFailed' | null>(null);
  const isCopied = result === 'copied';
  const feedback = result ? t(`common.${result}`) : undefined;

  useEffect(() => {
    if (!isCopied) {
      return undefined;
    }
    const timer = setTimeout(() => setResult(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyCode(): Promise<void> {
    try {
      await onCopy(code);
      setResult('copied');
    } catch {
      setResult('copyFailed');
    }
  }

  return (
    <View role="group" aria-label={label} style={styles.container}>
      <Stack gap="none" isFlexible>
        <LiveRegion announcement={feedback}>
          <Text variant="overline" tone={isCopied ? 'success' : 'accent'}>
            {feedback ?? label}
          </Text>
        </LiveRegion>
        <Text
          selectable
          variant={code.length > MAX_LARGE_CODE_LENGTH ? 'title' : 'headline'}
          tone="gold"
          style={
            code.length > MAX_LARGE_CODE_LENGTH
              ? styles.longCode
              : styles.shortCode
          }>
          {code}
        </Text>
      </Stack>
      <IconButton
        icon={isCopied ? Check : Copy}
        variant="secondary"
        tone={isCopied ? 'success' : 'default'}
        label={t('common.copyNamed', {label})}
        onPress={copyCode}
      />
    </View>
  );
}
