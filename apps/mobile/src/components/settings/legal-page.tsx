import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ScreenHeader } from '../ui/screen-header';
import { ScrollScreen } from '../ui/scroll-screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

interface Props {
  title: string;
  sections: readonly { title: string; text: string }[];
}

export function LegalPage({ title, sections }: Props) {
  return (
    <ScrollScreen title={title} header={<ScreenHeader modal title={title} />} gap={SPACE.xl}>
      {sections.map((section) => (
        <Section key={section.title} title={section.title} gap={SPACE.sm}>
          <Text selectable style={styles.text}>
            {section.text}
          </Text>
        </Section>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ text: { lineHeight: 24 } });
