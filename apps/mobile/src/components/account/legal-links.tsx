import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useT } from '../../hooks/use-t';
import { hrefs } from '../../navigation/hrefs';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface LinkProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function SmallLink({ label, disabled, onPress }: LinkProps) {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.link}>
      <Text variant="control" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Terms and Privacy, after any other links given. */
export function LegalLinks({ children }: { children?: ReactNode }) {
  const t = useT();
  return (
    <Row gap={0} style={styles.links}>
      {children}
      <SmallLink label={t('legal.terms.short')} onPress={() => router.navigate(hrefs.terms())} />
      <SmallLink
        label={t('legal.privacy.short')}
        onPress={() => router.navigate(hrefs.privacy())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: SPACE.sm },
  label: { textDecorationLine: 'underline' },
});
